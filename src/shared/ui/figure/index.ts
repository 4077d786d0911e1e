export { AnimatedFigure } from './AnimatedFigure';
export { Figure } from './Figure';
