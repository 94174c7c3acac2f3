import { ScrollView, StyleSheet } from 'react-native';

import ActionButton from '../../src/components/ActionButton';
import AppText from '../../src/components/AppText';
import ChoiceField from '../../src/components/ChoiceField';
import { space } from '../../src/constants/theme';
import { SCENARIOS } from '../sampleData/scenarios';

const SCENARIO_OPTIONS = Object.entries(SCENARIOS).map(([value, { label }]) => ({ value, label }));

const OPTION_FIELDS = [
  {
    name: 'languageCode',
    label: 'Language',
    options: [
      { value: 'en', label: 'English' },
      { value: 'ko', label: '한국어' },
    ],
  },
  {
    name: 'isPaid',
    label: 'Fake store: subscription',
    options: [
      { value: false, label: 'Not subscribed' },
      { value: true, label: 'Subscribed' },
    ],
  },
  {
    name: 'latencyMs',
    label: 'Fake store: latency',
    options: [0, 1_000, 5_000].map((value) => ({ value, label: `${value} ms` })),
  },
  {
    name: 'forcedError',
    label: 'Fake store: forced error',
    options: [null, 'network', 'cancelled', 'refused'].map((value) => ({ value, label: value ?? 'none' })),
  },
];

export default function DevPanel({ options, pendingScenario, onChangeOptions, onLoadScenario, onRestart }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        Dev panel
      </AppText>
      <ChoiceField
        label="Load a scenario"
        hint="Replaces all data of the dev app."
        options={SCENARIO_OPTIONS}
        value={pendingScenario}
        disabled={pendingScenario !== null}
        onChange={onLoadScenario}
      />
      {OPTION_FIELDS.map(({ name, ...fieldProps }) => (
        <ChoiceField
          key={name}
          {...fieldProps}
          value={options[name]}
          onChange={(value) => onChangeOptions({ [name]: value })}
        />
      ))}
      <ActionButton variant="secondary" icon="refresh" label="Relaunch app" onPress={onRestart} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.xl },
});
