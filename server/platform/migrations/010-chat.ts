export const chat = ``;
