export const pixelFaceFile: number = require('galmuri/dist/Galmuri11-Bold.ttf');
