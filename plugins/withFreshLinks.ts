import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const DROP_OLD_LINK = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null`;

/**
 * Android restores an activity with the intent that first opened it. After a night in which the process died,
 * yesterday's Start mission would start today's mission with nobody awake.
 */
const withFreshLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: DROP_OLD_LINK,
      tag: 'daywon-fresh-links',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withFreshLinks;
