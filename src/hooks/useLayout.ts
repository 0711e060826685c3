import { pick } from 'es-toolkit';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { type ClientSizes, clientSizes, pageWidth } from '../constants/theme';
import { useTextScale } from '../contexts/textScale';
import type { Size } from '../utils/fit';

const TABLET_FROM = 600;
const PANES_FROM = 960;

export function useIsPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) < TABLET_FROM;
}

/** How much room the window has for text at the chosen size. */
export function useRoom(): 'narrow' | 'column' | 'panes' {
  const width = useWindowDimensions().width / useTextScale();
  return width < TABLET_FROM ? 'narrow' : width < PANES_FROM ? 'column' : 'panes';
}

/** A column widens with the text size, but never past the widest page. */
export function useColumnWidth(kind: keyof typeof pageWidth): number {
  return Math.min(useWindowDimensions().width, pageWidth[kind] * useTextScale(), pageWidth.panes);
}

export function useClientSizes(): ClientSizes {
  const sizes = clientSizes[useIsPhone() ? 'phone' : 'tablet'];
  return { ...sizes, text: sizes.text * useTextScale() };
}

/** A view's size, null until it is laid out, and the `onLayout` that keeps it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  // A screen under another one is laid out at no size, which is not worth drawing for.
  return [
    size,
    ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(pick(layout, ['width', 'height'])),
  ];
}
