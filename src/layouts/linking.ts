import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PREFIX, SHARE_FORM_PATH } from '../../common/sharing/links';
import type { TabParamList } from '../hooks/app/useAppNavigation';

/** sightglass://s/TOKEN opens a live share. The share's web page links to it. */
export const LINKING: LinkingOptions<TabParamList> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    screens: {
      MeasureTab: {
        initialRouteName: 'MeasureSetup',
        screens: { ShareViewer: `${SHARE_FORM_PATH}/:token` },
      },
    },
  },
};
