// One lazy bundle for both, since Metro loads at launch whatever two lazy bundles have in common.
export { SystemScreens } from '../drawn/SystemScreens';
export { Panel } from '../panel/Panel';
