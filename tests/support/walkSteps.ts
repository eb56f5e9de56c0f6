import { fireEvent, screen } from '@testing-library/react-native';

type Label = string | RegExp;

const LIST_SIZE = { width: 390, height: 450 };

export async function pressControl(label: Label): Promise<void> {
  // A sheet or dialog follows its screen in the tree.
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
}

export function findUnitRow(unitNumber: string) {
  return screen.findByLabelText(new RegExp(`^Unit ${unitNumber}, `));
}

export function findCurrentUnit(unitNumber: string) {
  return screen.findByLabelText(new RegExp(`^Current unit ${unitNumber}\\.`));
}

/** The numbers of the rendered rows, in order. */
export function getListedUnitNumbers(): string[] {
  const rows = screen.queryAllByLabelText(/^Unit \S+, /);
  return rows.map((row) => row.props.accessibilityLabel.split(/[ ,]/)[1]);
}

export async function startFullWalk(): Promise<void> {
  await pressControl('Start walk');
  await pressControl(/^Start walk · /);
  await screen.findByLabelText('Unit list');
}

export async function resumeWalk(): Promise<void> {
  await pressControl('Resume walk');
  await screen.findByLabelText('Unit list');
}

export async function leaveRunner(): Promise<void> {
  await pressControl('Back');
  await screen.findByLabelText('Resume walk');
}

export async function openUnit(unitNumber: string): Promise<void> {
  fireEvent.press(await findUnitRow(unitNumber));
  await screen.findByText(`Unit ${unitNumber}`);
}

/** Starts on Unit detail. */
export async function addNote(text: string): Promise<void> {
  await pressControl('Add note');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
  await pressControl('Save note');
  await screen.findByText(text);
}

/** Starts in the runner. */
export async function finishWalk(): Promise<void> {
  await pressControl('Finish walk');
  await pressControl('Complete walk');
  await pressControl('Complete');
}

export async function searchUnits(query: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Search units'), query);
}

/** Emits the events of a native list that has been scrolled until the unit is its top row. */
export function scrollToUnit(unitNumber: string): void {
  const list = screen.getByLabelText('Unit list');
  const { data: units, getItemLayout } = list.props;
  const index = units.findIndex((unit: { number: string }) => unit.number === unitNumber);
  const contentSize = { ...LIST_SIZE, height: getItemLayout(units, units.length).offset };
  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...LIST_SIZE } } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  const contentOffset = { x: 0, y: getItemLayout(units, index).offset };
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: LIST_SIZE },
  });
}
