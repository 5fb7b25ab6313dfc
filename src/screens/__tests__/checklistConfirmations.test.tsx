import { screen } from '@testing-library/react-native';
import { enterText, listStoredEntries, renderChecklist } from '../../../test/checklistActions';
import { buildDraft } from '../../../test/checklistFactories';
import { SATARA } from '../../../test/factories';
import { pressHardwareBack } from '../../../test/hardwareBack';
import { actAndSettle, pressButton } from '../../../test/renderApp';

const DISCARD_TITLE = 'Discard your changes?';

async function renderEditForm() {
  const device = await renderChecklist([buildDraft({ position: SATARA })]);
  await pressButton(/^Impala/);
  return device;
}

async function renderChangedForm() {
  const device = await renderEditForm();
  await enterText('Notes', 'Unsaved');
  return device;
}

/** iOS cancels the swipe of a screen with `preventNativeDismiss` and then reports the attempt. */
async function swipeBack() {
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  await actAndSettle(() =>
    nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
}

describe('leaving the form', () => {
  it('does not ask without changes', async () => {
    await renderEditForm();

    await pressButton('Back');

    expect(screen.getByText('My checklist')).toBeVisible();
  });

  it.each([
    ['the Back button', () => pressButton('Back')],
    ['Android Back', pressHardwareBack],
    ['the iOS swipe', swipeBack],
    ['Show on map', () => pressButton('Show on map')],
  ])('asks before %s discards changes', async (_, leaveForm) => {
    await renderChangedForm();

    await leaveForm();

    expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
  });

  it('counts a removed position as a change', async () => {
    await renderEditForm();
    await pressButton('Remove position');

    await pressButton('Back');

    expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
  });

  it('keeps the input after Keep editing', async () => {
    await renderChangedForm();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  it('leaves the entry unchanged after Discard', async () => {
    const device = await renderChangedForm();
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('My checklist')).toBeVisible();
    expect(await listStoredEntries(device)).toMatchObject([{ notes: '' }]);
  });
});

describe('deleting', () => {
  it('keeps the entry after Cancel', async () => {
    const device = await renderEditForm();
    await pressButton('Delete sighting');

    await pressButton('Cancel');

    expect(await listStoredEntries(device)).toHaveLength(1);
  });

  it('does not also ask about unsaved changes', async () => {
    await renderChangedForm();
    await pressButton('Delete sighting');

    await pressButton('Delete');

    expect(screen.getByText('0 species · 0 sightings')).toBeVisible();
  });

  it('shows a failed delete', async () => {
    const { sqlite } = await renderEditForm();
    sqlite.failingPattern = /DELETE FROM checklist_entries/;
    await pressButton('Delete sighting');

    await pressButton('Delete');

    expect(screen.getByText('Couldn’t delete this sighting')).toBeVisible();
  });
});
