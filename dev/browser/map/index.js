export { default as Canvas } from './Canvas.js';
export { default as Pin } from './Pin.js';
export { default as Shape } from './Shape.js';
