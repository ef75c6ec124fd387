import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Text, TextInput } from 'react-native';

import {
  buildOutfit,
  buildWornOutfit,
  deleteRow,
  dispatchEvent,
  getButton,
  getField,
  getOutfitButton,
  getOutfitButtons,
  getOutfitTitles,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  renderApp,
  testOn,
  typeText,
  waitForPinAnimation,
  waitForTransition,
} from '../support';

const OUTFITS = [buildOutfit(), buildWornOutfit({ title: 'Jeans', wornDate: '2027-01-04' })];

test('a hanger can be marked worn without a long press', async () => {
  await renderApp({ outfits: OUTFITS });

  await performAccessibilityAction(getButton('Blue blazer, Work, Today'), 'Mark worn');
  await waitForPinAnimation();

  expect(screen.getByLabelText('Worn this week: 1')).toBeOnTheScreen();
});

test.each([
  ['All', 'Blue blazer'],
  ['Worn', 'Jeans'],
])('a row in %s can be deleted without a swipe', async (tab, title) => {
  await renderApp({ outfits: OUTFITS });
  await openTab(tab);

  await performAccessibilityAction(getOutfitButton(title), 'Delete');

  expect(getOutfitTitles()).toEqual([]);
});

test('a row reports whether it is expanded', async () => {
  await renderApp({ outfits: OUTFITS });
  await openTab('All');
  expect(getOutfitButton('Blue blazer')).toBeCollapsed();

  await pressOutfit('Blue blazer');

  expect(getOutfitButton('Blue blazer')).toBeExpanded();
});

test("an expanded row's inputs have no accessible ancestor, which iOS would merge them into", async () => {
  await renderApp({ outfits: OUTFITS });
  await openTab('All');

  await pressOutfit('Blue blazer');

  const containers = screen.root.findAll(({ props }) => props.accessible === true);
  expect(containers.filter((node) => node.findAllByType(TextInput).length > 0)).toEqual([]);
});

describe('a sheet', () => {
  test('hides the screen behind it', async () => {
    await renderApp({ outfits: OUTFITS });

    await pressButton('Add outfit');

    expect(queryButton('Settings')).toBeNull();
    expect(getOutfitButtons()).toEqual([]);
  });

  test('moves focus to its heading', async () => {
    const { focusView } = await renderApp();

    await pressButtonAndWait('Add outfit');

    expect(focusView).toHaveBeenCalledTimes(1);
    expect(focusView.mock.lastCall[0].props.role).toBe('heading');
  });

  test('closes on the escape gesture', async () => {
    await renderApp();
    await pressButton('Settings');

    await dispatchEvent(getButton('Close'), 'accessibilityEscape');
    await waitForTransition();

    expect(getButton('Settings')).toBeOnTheScreen();
  });

  test('is hidden while a dialog covers it', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('Delete all data');

    expect(queryButton('Monday')).toBeNull();
  });
});

describe('announcements', () => {
  function getAnnouncements() {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  }

  async function deleteOutfit() {
    await renderApp({ outfits: OUTFITS });
    await openTab('All');
    await deleteRow('Blue blazer');
  }

  async function typeBlankTitle() {
    await renderApp();
    await pressButton('Add outfit');
    await typeText('Title', ' ');
  }

  testOn('ios', 'VoiceOver hears a snackbar and its action', async () => {
    await deleteOutfit();

    expect(getAnnouncements()).toEqual(['Look deleted. Undo available']);
  });

  testOn('ios', 'VoiceOver hears a field error', async () => {
    await typeBlankTitle();

    expect(getAnnouncements()).toEqual(['Give this look a title']);
  });

  testOn('android', 'TalkBack hears a snackbar through a live region', async () => {
    await deleteOutfit();

    const [region] = screen.UNSAFE_getAllByProps({ accessibilityLiveRegion: 'polite' });
    expect(within(region).getByText('Look deleted')).toBeOnTheScreen();
  });

  testOn('android', 'TalkBack hears a field error through a live region', async () => {
    await typeBlankTitle();

    expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  });
});

describe('text size', () => {
  test.each(['Title', 'Notes'])('the %s input scales to 200%%', async (label) => {
    await renderApp({ fontScale: 2 });

    await pressButton('Add outfit');

    expect(getField(label)).toHaveProp('maxFontSizeMultiplier', 2);
  });

  test("a row's title scales to 200% and wraps", async () => {
    await renderApp({ outfits: OUTFITS, fontScale: 2 });

    await openTab('All');

    expect(screen.getByText('Blue blazer')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText('Blue blazer')).not.toHaveProp('numberOfLines');
  });

  test('text on a tag is capped at 115% and shrinks to fit', async () => {
    await renderApp({ outfits: OUTFITS, fontScale: 2 });

    const texts = getOutfitButton('Blue blazer').findAllByType(Text);

    const expectedProps = { maxFontSizeMultiplier: 1.15, adjustsFontSizeToFit: true };
    expect(texts.map(({ props }) => props)).toMatchObject([
      expectedProps,
      expectedProps,
      expectedProps,
    ]);
  });
});
