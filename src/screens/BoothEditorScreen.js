import { useTranslation } from 'react-i18next';

import BoothForm from '../components/booths/BoothForm';
import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import { getBoothWithMemberUsages } from '../db/booths';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function BoothEditorScreen({ route }) {
  const { t } = useTranslation();
  const boothId = route.params?.boothId ?? null;
  const boothQuery = useDatabaseQuery(getBoothWithMemberUsages, { boothId });
  const title = t(boothId === null ? 'boothEditor.createTitle' : 'boothEditor.editTitle');

  // A failed reload must not unmount the form, which holds the user's input.
  if (boothQuery.data) return <BoothForm title={title} {...boothQuery.data} />;
  return (
    <ScreenLayout isModal title={title}>
      <QueryContent query={boothQuery} />
    </ScreenLayout>
  );
}
