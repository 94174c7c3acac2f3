import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import IconCircle from '../components/IconCircle';
import ScreenLayout from '../components/ScreenLayout';
import ScrollPage from '../components/ScrollPage';
import { sharedStyles } from '../components/sharedStyles';
import SurfaceCard from '../components/SurfaceCard';
import { FREE_EXPORT_SALE_COUNT, OFFLINE_PLAN_DAYS } from '../constants/limits';
import { palette, space } from '../constants/theme';

const DOCUMENT_ICONS = { terms: 'document-text', privacy: 'shield-checkmark' };

export default function LegalDocumentScreen({ route }) {
  const { t } = useTranslation();
  const documentName = route.params.document;
  const { title, summary, sections } = t(`legal.${documentName}`, {
    returnObjects: true,
    saleCount: FREE_EXPORT_SALE_COUNT,
    dayCount: OFFLINE_PLAN_DAYS,
  });

  return (
    <ScreenLayout title={title} subtitle={t('legal.lastUpdated')}>
      {/* The page has no control, so it takes focus itself to scroll with a keyboard. */}
      <ScrollPage tabIndex={0}>
        <View style={styles.summary}>
          <IconCircle icon={DOCUMENT_ICONS[documentName]} size={48} />
          <AppText weight="semibold" style={sharedStyles.fill}>
            {summary}
          </AppText>
        </View>
        <SurfaceCard style={styles.sections}>
          {sections.map(({ heading, paragraphs }) => (
            <View key={heading} style={styles.section}>
              <AppText role="heading" variant="heading">
                {heading}
              </AppText>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable color={palette.secondary}>
                  {paragraph}
                </AppText>
              ))}
            </View>
          ))}
        </SurfaceCard>
      </ScrollPage>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sections: { gap: space.xl },
  section: { gap: space.sm },
});
