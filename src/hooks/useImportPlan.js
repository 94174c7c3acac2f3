import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuSheet from '../components/MenuSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { canAddAsMember, NEW_MEMBER_OWNER, planImport, SHARED_OWNER } from '../domain/importPlan';

/** Holds the user's decisions about the parsed `products`, and returns the resulting `plan` with ways to change it. */
export function useImportPlan({ products, members, existingProducts }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const [selectionOverrides, setSelectionOverrides] = useState(() => new Map());
  const [ownerChoices, setOwnerChoices] = useState(() => new Map());
  const plan = planImport({ products, members, existingProducts, selectionOverrides, ownerChoices });

  function selectRows(rows, isSelected) {
    setSelectionOverrides((current) => new Map([...current, ...rows.map((row) => [row.rowNumber, isSelected])]));
  }

  async function chooseOwner(owner) {
    const newMemberOption = {
      value: NEW_MEMBER_OWNER,
      icon: 'person-add-outline',
      label: t('productImport.addMember'),
      description: t('productImport.addMemberHint'),
    };
    const sharedOption = {
      value: SHARED_OWNER,
      icon: 'people-outline',
      label: t('common.shared'),
      description: t('productImport.sharedHint'),
    };
    const choice = await openOverlay(MenuSheet, {
      title: t('productImport.ownerQuestion', { ownerName: owner.ownerName }),
      selectedValue: owner.ownerChoice,
      options: [
        ...members.map((member) => ({ value: member.id, icon: 'person-outline', label: member.name })),
        ...(canAddAsMember(owner, { members, unknownOwners: plan.unknownOwners }) ? [newMemberOption] : []),
        sharedOption,
      ],
    });
    if (choice) setOwnerChoices((current) => new Map(current).set(owner.ownerKey, choice));
  }

  return { plan, selectRows, chooseOwner };
}
