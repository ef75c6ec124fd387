import {
  buildOutfit,
  getOutfitLabels,
  openTab,
  pressButton,
  pressOutfit,
  queryButton,
  queryPinAnimations,
  renderApp,
  TODAY,
  waitForPinAnimation,
} from '../support';

describe('a missed day', () => {
  async function openOverdueEditor() {
    const app = await renderApp({ outfits: [buildOutfit({ plannedDate: '2027-01-08' })] });
    await openTab('All');
    await pressOutfit('Blue blazer');
    return app;
  }

  test('is recorded on the planned date, with the pin', async () => {
    const { repository } = await openOverdueEditor();

    await pressButton('I wore it on Fri 8 Jan');

    expect(repository.outfits).toMatchObject([{ status: 'worn', wornDate: '2027-01-08' }]);
    expect(queryPinAnimations()).toHaveLength(1);
  });

  test('can be undone', async () => {
    await openOverdueEditor();
    await pressButton('I wore it on Fri 8 Jan');
    await waitForPinAnimation();

    await pressButton('Undo');

    expect(getOutfitLabels()).toEqual(['Blue blazer, Work, Fri 8 Jan, Overdue']);
  });

  test('leaves Mark worn recording today', async () => {
    const { repository } = await openOverdueEditor();

    await pressButton('Mark worn');

    expect(repository.outfits).toMatchObject([{ plannedDate: '2027-01-08', wornDate: TODAY }]);
  });

  test('is not offered for an outfit planned today', async () => {
    await renderApp({ outfits: [buildOutfit()] });

    await pressOutfit('Blue blazer');

    expect(queryButton(/^I wore it on/)).toBeNull();
  });
});
