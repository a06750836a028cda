// A page cannot set the screen's brightness.
export const brightenScreen = () => () => {};
