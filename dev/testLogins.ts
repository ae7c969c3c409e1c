import type { Role } from '../common/records/member';

export interface TestLogin {
  email: string;
  name: string;
  companyName: string;
  role: Role;
  seatActive: boolean;
  /** The case that the login demonstrates. */
  description: string;
}

export const DEMO_COMPANY_NAME = 'Casco Bay Heating & Air';

/** Each signs in with an emailed code, which the dev server prints and the dev panel shows. */
export const TEST_LOGINS = {
  activeSeat: {
    email: 'sam@cascobay.example',
    name: 'Sam Rivera',
    companyName: DEMO_COMPANY_NAME,
    role: 'tech',
    seatActive: true,
    description: 'Active seat',
  },
  secondTechnician: {
    email: 'dana@cascobay.example',
    name: 'Dana Okafor',
    companyName: DEMO_COMPANY_NAME,
    role: 'tech',
    seatActive: true,
    description: 'Second technician',
  },
  inactiveSeat: {
    email: 'lee@cascobay.example',
    name: 'Lee Tran',
    companyName: DEMO_COMPANY_NAME,
    role: 'tech',
    seatActive: false,
    description: 'Inactive seat',
  },
  secondCompany: {
    email: 'alex@summit.example',
    name: 'Alex Novak',
    companyName: 'Summit Refrigeration',
    role: 'admin',
    seatActive: true,
    description: 'Second company, no records',
  },
} satisfies Record<string, TestLogin>;
