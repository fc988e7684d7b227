import type { PaletteOptions } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';

const HEADING = { fontFamily: 'Fraunces, serif', fontWeight: 600 };
const INPUT = { defaultProps: { variant: 'outlined', size: 'small', margin: 'dense', fullWidth: true } } as const;

function createTheme(palette: PaletteOptions): RaThemeOptions {
  return {
    palette,
    shape: { borderRadius: 12 },
    sidebar: { width: 200, closedWidth: 56 },
    typography: {
      fontFamily: '"Nunito Sans", sans-serif',
      fontWeightMedium: 700,
      h5: HEADING,
      h6: HEADING,
      button: { textTransform: 'none' },
    },
    components: {
      MuiAppBar: {
        defaultProps: { elevation: 0 },
        styleOverrides: { root: { borderBottom: `1px solid ${String(palette.divider)}` } },
      },
      MuiButton: { defaultProps: { disableElevation: true } },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: 18, overflow: 'clip' } },
      },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiFormControl: INPUT,
      MuiTextField: INPUT,
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
      RaSimpleFormIterator: {
        styleOverrides: { root: { '& .RaSimpleFormIterator-form': { flex: 1, paddingBlock: 8 } } },
      },
      RaLayout: { styleOverrides: { root: { '& .RaLayout-content': { padding: '8px 24px 24px 8px' } } } },
    },
  };
}

// The colors are those of LOOK.md. react-admin fills its app bar with `secondary`.
export const lightTheme = createTheme({
  mode: 'light',
  primary: { main: '#A84A32' },
  secondary: { main: '#FFFFFF', contrastText: '#2E2622' },
  success: { main: '#3D6B50' },
  warning: { main: '#855A0B' },
  error: { main: '#A82F3B' },
  background: { default: '#FAF6F0', paper: '#FFFFFF' },
  text: { primary: '#2E2622', secondary: '#6B5F57' },
  divider: '#EAE1D6',
});

export const darkTheme = createTheme({
  mode: 'dark',
  primary: { main: '#EBA088' },
  secondary: { main: '#292421', contrastText: '#F3ECE4' },
  success: { main: '#9CC7A9' },
  warning: { main: '#E6C173' },
  error: { main: '#F29AA2' },
  background: { default: '#1C1917', paper: '#292421' },
  text: { primary: '#F3ECE4', secondary: '#B8ABA0' },
  divider: '#3D3632',
});
