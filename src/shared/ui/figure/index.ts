export { AnimatedFigure } from './AnimatedFigure';
export { Figure } from './Figure';
export { hasPoses } from './motions';
