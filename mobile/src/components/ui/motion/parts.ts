export { DraggablePanel } from './DraggablePanel';
export { Ripple } from './Ripple';
export { Rising } from './Rising';
