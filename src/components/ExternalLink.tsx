import type {ReactElement} from 'react';

import {useHandOff} from '../hooks/useHandOff';
import {colors} from '../lib/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {layout} from './layout';
import {Tappable} from './Tappable';

type Props = {label: string; url: string};

export function ExternalLink({label, url}: Props): ReactElement {
  const {openLink} = useHandOff();
  return (
    <Tappable role="link" onPress={() => openLink(url)} style={layout.row}>
      <AppText variant="small" color={colors.blue} style={layout.shrink}>
        {label}
      </AppText>
      <Icon name="open-in-new" size={16} color={colors.blue} />
    </Tappable>
  );
}
