import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import PressableArea from '../PressableArea';

const DOCUMENT_NAMES = ['terms', 'privacy'];

export default function RenewalTerms() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <AppText variant="caption" color={palette.muted} isCentered>
        {t('plan.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {DOCUMENT_NAMES.map((documentName) => (
          <PressableArea
            key={documentName}
            role="link"
            onPress={() => navigation.navigate('LegalDocument', { document: documentName })}
            style={styles.link}
          >
            <AppText variant="caption" weight="semibold" color={palette.secondary} style={styles.linkLabel}>
              {t(`plan.links.${documentName}`)}
            </AppText>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
