import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { palette } from '../../constants/theme';
import { formatInteger } from '../../utils/money';
import AppText from '../AppText';
import ListRow from '../ListRow';
import SurfaceCard from '../SurfaceCard';

/** The link to the archived booths. Renders nothing when there are none. */
export default function ArchivedBoothsRow({ archivedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (archivedCount === 0) return null;
  return (
    <SurfaceCard isList>
      <ListRow
        icon="archive-outline"
        label={t('archivedBooths.title')}
        onPress={() => navigation.navigate('ArchivedBooths')}
      >
        <AppText variant="small" color={palette.muted}>
          {formatInteger(archivedCount)}
        </AppText>
      </ListRow>
    </SurfaceCard>
  );
}
