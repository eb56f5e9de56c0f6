import type { Schemas } from '../../app/api/types';

export const CHECKLIST_TEMPLATES: Schemas['ChecklistTemplate'][] = [
  {
    id: 'lock-check',
    name: 'Lock check',
    items: [
      { id: 'lock', label: 'Correct lock', required: true },
      { id: 'latch', label: 'Latch fully closed', required: true },
      { id: 'tampering', label: 'No sign of tampering', required: false },
    ],
  },
  {
    id: 'vacant-unit',
    name: 'Vacant unit check',
    items: [
      { id: 'door', label: 'Door rolls freely', required: true },
      { id: 'lock', label: 'Correct lock', required: true },
      { id: 'floor', label: 'Swept and dry', required: false },
    ],
  },
  {
    id: 'move-out',
    name: 'Move-out inspection',
    items: [
      { id: 'empty', label: 'Unit is empty', required: true },
      { id: 'lock', label: 'Tenant lock removed', required: true },
      { id: 'damage', label: 'No damage to door, walls or floor', required: true },
      { id: 'pests', label: 'No pests or leaks', required: true },
      { id: 'light', label: 'Light works', required: false },
    ],
  },
];
