import { screen } from '@testing-library/react-native';

import { UnitRow } from '@/features/units/list/UnitRow';

function getRowProps() {
  return screen.UNSAFE_queryAllByType(UnitRow).map((row) => row.props);
}

/**
 * Returns a function that lists the unit numbers of the rows rendered since this call. A row gets
 * a new props object each time that its owner renders.
 */
export function trackRowRenders(): () => string[] {
  const initialProps = new Set(getRowProps());
  return () =>
    getRowProps()
      .filter((props) => !initialProps.has(props))
      .map((props) => props.unit.number);
}
