import { createContext, useContext } from 'react';
import { DARK, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(DARK);

export const usePalette = (): Palette => useContext(PaletteContext);
