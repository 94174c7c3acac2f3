import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { IMPORT_FIELDS } from '../../domain/importColumns';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import { sharedStyles } from '../sharedStyles';
import SurfaceCard from '../SurfaceCard';

const SAMPLE_ROWS = ['header', 'first', 'second', 'third'];
const TIP_ICONS = { columns: 'checkmark', headers: 'swap-horizontal', preview: 'eye-outline' };

export default function ImportFormatGuide() {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      <AppText role="heading" variant="title">
        {t('productImport.guideTitle')}
      </AppText>
      <SampleTable />
      {Object.entries(TIP_ICONS).map(([tip, icon]) => (
        <View key={tip} style={styles.tip}>
          <IconCircle icon={icon} size={32} />
          <AppText variant="small" color={palette.secondary} style={sharedStyles.fill}>
            {t(`productImport.tips.${tip}`)}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

// An illustration: the tips below it say the same in words.
function SampleTable() {
  const { t } = useTranslation();
  const rows = SAMPLE_ROWS.map((row) => t(`productImport.sample.${row}`).split('|'));

  return (
    <View aria-hidden style={styles.table}>
      {IMPORT_FIELDS.map((field, columnIndex) => (
        <View key={field} style={styles.column}>
          {rows.map((cells, rowIndex) => (
            <View key={SAMPLE_ROWS[rowIndex]} style={[styles.cell, rowIndex === 0 && styles.headerCell]}>
              <AppText
                variant="caption"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                color={rowIndex === 0 ? palette.success : palette.text}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {cells[columnIndex]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  table: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.small,
    backgroundColor: palette.divider,
  },
  column: { flexGrow: 1, flexShrink: 1, gap: 1 },
  cell: { height: 32, justifyContent: 'center', paddingLeft: space.xs + 2, backgroundColor: palette.card },
  headerCell: { backgroundColor: palette.successTint },
});
