import { createContext, useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { Keyboard, Platform, type ScrollView, type View } from 'react-native';

/** The views that hold a page's fields, by field name. */
export const SpotsContext = createContext<Map<string, View | null> | null>(null);

const MARGIN_PT = 16;

const topOf = (view: View, page: View) =>
  new Promise<number>((resolve) => view.measureLayout(page, (_left, top) => resolve(top)));

/** Brings the topmost of some fields to the top of the page, and so its error into view, each time that the list is new. */
export function useScrollToSpot<Name extends string>(
  sought: Name[],
  scrollRef: RefObject<ScrollView | null>,
  focus: (name: Name) => void,
) {
  const [spots] = useState(() => new Map<string, View | null>());

  const reveal = useEffectEvent(async (names: Name[]) => {
    // React Native's types omit the method, which its ScrollView and the web's both have.
    const page = (scrollRef.current as (ScrollView & { getInnerViewRef(): View }) | null)?.getInnerViewRef();
    const measured = names.flatMap((name) => {
      const view = spots.get(name);
      return view && page ? topOf(view, page).then((top) => ({ name, top })) : [];
    });
    const [first] = (await Promise.all(measured)).sort((one, other) => one.top - other.top);
    if (!first) return;
    // On a phone, the keyboard would cover the errors further down.
    if (Platform.OS === 'web') focus(first.name);
    else Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: first.top - MARGIN_PT, animated: Platform.OS !== 'web' });
  });
  useEffect(() => void reveal(sought), [sought]);

  return spots;
}
