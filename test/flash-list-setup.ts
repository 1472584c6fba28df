// Jest has no layout, so FlashList's own setup file gives the list and its items fixed sizes.
import '@shopify/flash-list/jestSetup';

// That file also replaces FlashList with an export that version 2.0.2 lacks. Unlike `unmock`,
// `dontMock` is not hoisted above the import.
jest.dontMock('@shopify/flash-list');
