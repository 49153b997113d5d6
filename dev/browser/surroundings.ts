// Metro loads at launch whatever two lazy bundles have in common. The page has to be, for `window.phone`.
import './Page';

// What these two share must not be, so they are one bundle.
export { SystemScreens } from '../drawn/SystemScreens';
export { Panel } from '../panel/Panel';
