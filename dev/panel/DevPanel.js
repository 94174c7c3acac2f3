import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../src/components/AppText';
import ChoiceField from '../../src/components/ChoiceField';
import Divider from '../../src/components/Divider';
import PillChip from '../../src/components/PillChip';
import SegmentedControl from '../../src/components/SegmentedControl';
import { sharedStyles } from '../../src/components/sharedStyles';
import { palette, space } from '../../src/constants/theme';
import { SCENARIOS } from '../sampleData/scenarios';

const SCENARIO_OPTIONS = Object.entries(SCENARIOS).map(([value, { label }]) => ({ value, label }));

const LANGUAGE_FIELD = {
  name: 'languageCode',
  label: 'Language',
  options: [
    { value: 'en', label: 'English' },
    { value: 'ko', label: '한국어' },
  ],
};

const STORE_FIELDS = [
  {
    name: 'isPaid',
    label: 'Account',
    options: [
      { value: false, label: 'Not subscribed' },
      { value: true, label: 'Subscribed' },
    ],
  },
  {
    name: 'isPurchasePending',
    label: 'Purchase',
    options: [
      { value: false, label: 'Completes' },
      { value: true, label: 'Stays pending' },
    ],
  },
  {
    name: 'latencyMs',
    label: 'Latency',
    options: [0, 1, 5].map((seconds) => ({ value: seconds * 1_000, label: `${seconds} s` })),
  },
  {
    name: 'forcedError',
    label: 'Error',
    options: [null, 'network', 'cancelled', 'refused'].map((value) => ({ value, label: value ?? 'none' })),
  },
];

const OFFLINE_DAY_COUNTS = [6, 8];

export default function DevPanel({
  options,
  pendingScenario,
  isWritingData,
  onChangeOptions,
  onLoadScenario,
  onSimulateOfflineDays,
  onRestart,
}) {
  function renderField({ name, ...fieldProps }) {
    return (
      <PanelRow key={name} label={fieldProps.label}>
        <SegmentedControl
          {...fieldProps}
          value={options[name]}
          onChange={(value) => onChangeOptions({ [name]: value })}
          style={styles.control}
        />
      </PanelRow>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.row}>
        <AppText role="heading" variant="title" style={sharedStyles.fill}>
          Dev panel
        </AppText>
        <PillChip variant="tinted" icon="refresh" label="Relaunch app" onPress={onRestart} />
      </View>
      {renderField(LANGUAGE_FIELD)}
      <Divider style={styles.divider} />
      <ChoiceField
        label="Load a scenario"
        hint="Replaces all data of the dev app, in the chosen language."
        options={SCENARIO_OPTIONS}
        value={pendingScenario}
        disabled={isWritingData}
        onChange={onLoadScenario}
      />
      <Divider style={styles.divider} />
      <AppText role="heading" variant="label">
        Fake store
      </AppText>
      {STORE_FIELDS.map(renderField)}
      <PanelRow label="Pro, offline">
        {OFFLINE_DAY_COUNTS.map((dayCount) => (
          <PillChip
            key={dayCount}
            label={`For ${dayCount} days`}
            disabled={isWritingData}
            onPress={() => onSimulateOfflineDays(dayCount)}
          />
        ))}
      </PanelRow>
    </ScrollView>
  );
}

function PanelRow({ label, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="small" color={palette.secondary} style={styles.rowLabel}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  rowLabel: { width: 76 },
  control: { flexGrow: 1, flexBasis: 270 },
  divider: { marginVertical: space.sm },
});
