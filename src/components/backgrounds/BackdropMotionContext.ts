import {createContext} from 'react';

/** True when backdrops may move: "Dynamic background" is on and the system does not ask for reduced motion. */
export const BackdropMotionContext = createContext(false);
