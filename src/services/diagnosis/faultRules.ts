import type { FaultCode, SignalState } from '../../../common/measurement/diagnosis';
import type { Metering } from '../../../common/measurement/systemSetup';

export interface FaultRule {
  faultCode: FaultCode;
  /** The readings suggest the fault only when one of these states is present. */
  required: readonly SignalState[];
  /** Replaces `required` while the charge is not graded, so that partial readings do not hide the fault. */
  requiredWithoutGrade?: readonly SignalState[];
  supporting: readonly SignalState[];
  /** Extends `supporting` in heating, where no approach band tells low condenser airflow from overcharge. */
  supportingInHeating?: readonly SignalState[];
  opposing: readonly SignalState[];
}

const NON_CONDENSABLES_RULE: FaultRule = {
  faultCode: 'non_condensables',
  required: ['condenser_td_high'],
  supporting: ['condenser_td_high', 'subcooling_high'],
  opposing: ['subcooling_low', 'approach_high'],
};

/** Derived from the fault signatures in NIST SP 1087, tables 5.1 and 5.2, and from trade practice. */
export const FAULT_RULES: Record<Metering, readonly FaultRule[]> = {
  txv: [
    {
      faultCode: 'undercharge',
      required: ['subcooling_low'],
      requiredWithoutGrade: ['superheat_high'],
      supporting: ['subcooling_low', 'superheat_high', 'evaporator_td_high', 'condenser_td_low'],
      opposing: ['subcooling_high', 'superheat_low', 'evaporator_td_low', 'condenser_td_high'],
    },
    {
      faultCode: 'overcharge',
      required: ['subcooling_high'],
      requiredWithoutGrade: ['condenser_td_high'],
      supporting: ['subcooling_high', 'condenser_td_high', 'approach_low'],
      opposing: [
        'subcooling_low',
        'superheat_high',
        'evaporator_td_high',
        'condenser_td_low',
        'approach_high',
      ],
    },
    {
      faultCode: 'low_evaporator_airflow',
      required: ['evaporator_td_high'],
      supporting: ['evaporator_td_high', 'superheat_low', 'superheat_normal', 'condenser_td_low'],
      opposing: ['superheat_high', 'evaporator_td_low', 'condenser_td_high'],
    },
    {
      faultCode: 'low_condenser_airflow',
      required: ['condenser_td_high', 'approach_high'],
      supporting: ['condenser_td_high', 'approach_high', 'evaporator_td_low'],
      supportingInHeating: ['subcooling_high'],
      opposing: ['condenser_td_low', 'approach_low'],
    },
    {
      faultCode: 'liquid_line_restriction',
      required: ['superheat_high'],
      supporting: [
        'superheat_high',
        'evaporator_td_high',
        'subcooling_high',
        'subcooling_normal',
        'condenser_td_low',
      ],
      opposing: ['subcooling_low', 'evaporator_td_low'],
    },
    NON_CONDENSABLES_RULE,
    {
      faultCode: 'valve_leakage',
      required: ['evaporator_td_low'],
      supporting: ['evaporator_td_low', 'condenser_td_low', 'subcooling_low'],
      opposing: ['condenser_td_high', 'subcooling_high'],
    },
    {
      faultCode: 'metering_overfeed',
      required: ['superheat_low'],
      supporting: ['superheat_low', 'evaporator_td_low', 'subcooling_low'],
      opposing: ['subcooling_high', 'evaporator_td_high'],
    },
  ],
  fixed_orifice: [
    {
      faultCode: 'undercharge',
      required: ['superheat_high'],
      requiredWithoutGrade: ['superheat_high', 'evaporator_td_high'],
      supporting: ['superheat_high', 'subcooling_low', 'evaporator_td_high', 'condenser_td_low'],
      opposing: ['superheat_low', 'subcooling_high', 'evaporator_td_low', 'condenser_td_high'],
    },
    {
      faultCode: 'overcharge',
      required: ['superheat_low'],
      requiredWithoutGrade: ['condenser_td_high'],
      supporting: [
        'superheat_low',
        'subcooling_high',
        'evaporator_td_low',
        'condenser_td_high',
        'approach_low',
      ],
      opposing: [
        'superheat_high',
        'subcooling_low',
        'evaporator_td_high',
        'condenser_td_low',
        'approach_high',
      ],
    },
    {
      faultCode: 'low_evaporator_airflow',
      required: ['evaporator_td_high', 'superheat_low'],
      supporting: ['evaporator_td_high', 'superheat_low', 'condenser_td_low'],
      opposing: ['superheat_high', 'evaporator_td_low', 'condenser_td_high'],
    },
    {
      faultCode: 'low_condenser_airflow',
      required: ['condenser_td_high', 'approach_high'],
      supporting: ['condenser_td_high', 'approach_high', 'evaporator_td_low', 'superheat_low'],
      supportingInHeating: ['subcooling_high'],
      opposing: ['condenser_td_low', 'approach_low'],
    },
    {
      faultCode: 'liquid_line_restriction',
      required: ['superheat_high'],
      supporting: ['superheat_high', 'evaporator_td_high', 'subcooling_high', 'condenser_td_low'],
      opposing: ['subcooling_low', 'evaporator_td_low'],
    },
    NON_CONDENSABLES_RULE,
    {
      faultCode: 'valve_leakage',
      required: ['evaporator_td_low'],
      supporting: ['evaporator_td_low', 'condenser_td_low', 'subcooling_low', 'superheat_low'],
      opposing: ['condenser_td_high', 'subcooling_high'],
    },
  ],
};
