/**
 * Everything that needs Reanimated, behind one `import()`. On the web, what two lazy chunks share
 * moves to the chunk that every visitor loads, so a second way in would put it in the first load.
 */
export { Tally, Turn } from './card/CardMotion';
export { default as SheetFrame } from './SheetFrame';
