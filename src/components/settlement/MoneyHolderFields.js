import { useTranslation } from 'react-i18next';

import { saveMoneyHolder } from '../../db/moneyHolders';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatWon } from '../../utils/money';
import ChoiceField from '../ChoiceField';

/** A choice of member for each of `holders`. A choice is saved as soon as it is made. */
export default function MoneyHolderFields({ booth, members, holders }) {
  const { t } = useTranslation();
  const writeDatabase = useDatabaseWrite();
  const options = members.map((member) => ({ value: member.id, label: member.name }));

  return holders.map(({ method, revenue, holderMemberId }) => (
    <ChoiceField
      key={method}
      label={`${t(`methods.${method}`)} · ${formatWon(revenue)}`}
      options={options}
      value={holderMemberId}
      disabled={Boolean(booth.readOnlyReason)}
      onChange={(memberId) => writeDatabase(saveMoneyHolder, { boothId: booth.id, method, holderMemberId: memberId })}
    />
  ));
}
