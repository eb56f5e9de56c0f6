export interface LoginClaims {
  name: string;
  email: string;
  active: boolean;
  permissions: string[];
  facilities: string[];
}

const STAFF_CLAIMS: LoginClaims = {
  name: 'Site Staff',
  email: 'staff@example.com',
  active: true,
  permissions: ['overlock', 'delinquency', 'tasks', 'reports'],
  facilities: ['cedar-park', 'harbor-road'],
};

export const TEST_LOGINS = {
  staff: { description: 'Two facilities, every permission', claims: STAFF_CLAIMS },
  manager: {
    description: 'Four facilities, every permission',
    claims: {
      ...STAFF_CLAIMS,
      name: 'Area Manager',
      email: 'manager@example.com',
      facilities: ['cedar-park', 'harbor-road', 'mesa-gateway', 'northfield'],
    },
  },
  limited: {
    description: 'Two facilities, no permissions',
    claims: {
      ...STAFF_CLAIMS,
      name: 'Relief Staff',
      email: 'limited@example.com',
      permissions: [],
    },
  },
  inactive: {
    description: 'A deactivated account',
    claims: { ...STAFF_CLAIMS, name: 'Former Staff', email: 'inactive@example.com', active: false },
  },
  unassigned: {
    description: 'No facilities',
    claims: { ...STAFF_CLAIMS, name: 'New Staff', email: 'unassigned@example.com', facilities: [] },
  },
} satisfies Record<string, { description: string; claims: LoginClaims }>;
