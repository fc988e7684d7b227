import type { PaletteMode } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';

const HEADING = { fontFamily: 'Fraunces, serif', fontWeight: 600 };
const INPUT = { defaultProps: { variant: 'outlined', size: 'small', margin: 'dense', fullWidth: true } } as const;

export const WIDE_ONLY_COLUMN = { display: { xs: 'none', md: 'table-cell' } };

/** The colors of LOOK.md. */
export const COLORS = {
  background: { light: '#FAF6F0', dark: '#1C1917' },
  surface: { light: '#FFFFFF', dark: '#292421' },
  border: { light: '#EAE1D6', dark: '#3D3632' },
  outline: { light: '#94867B', dark: '#82766D' },
  text: { light: '#2E2622', dark: '#F3ECE4' },
  textSecondary: { light: '#6B5F57', dark: '#B8ABA0' },
  primary: { light: '#A84A32', dark: '#EBA088' },
  primaryContainer: { light: '#F6E3DA', dark: '#46302A' },
  success: { light: '#3D6B50', dark: '#9CC7A9' },
  successContainer: { light: '#E3EEE4', dark: '#26352B' },
  warning: { light: '#855A0B', dark: '#E6C173' },
  warningContainer: { light: '#FBEFD3', dark: '#3B311B' },
  error: { light: '#A82F3B', dark: '#F29AA2' },
  errorContainer: { light: '#FAE3E4', dark: '#45262A' },
};

function createTheme(mode: PaletteMode): RaThemeOptions {
  return {
    palette: {
      mode,
      primary: { main: COLORS.primary[mode] },
      // react-admin fills its app bar with this color.
      secondary: { main: COLORS.surface[mode], contrastText: COLORS.text[mode] },
      success: { main: COLORS.success[mode] },
      warning: { main: COLORS.warning[mode] },
      error: { main: COLORS.error[mode] },
      background: { default: COLORS.background[mode], paper: COLORS.surface[mode] },
      text: { primary: COLORS.text[mode], secondary: COLORS.textSecondary[mode] },
      divider: COLORS.border[mode],
    },
    shape: { borderRadius: 12 },
    sidebar: { width: 200, closedWidth: 56 },
    typography: {
      fontFamily: '"Nunito Sans", sans-serif',
      fontWeightMedium: 700,
      h5: HEADING,
      h6: HEADING,
      button: { textTransform: 'none' },
    },
    components: createComponentOptions(mode),
  };
}

function createComponentOptions(mode: PaletteMode): RaThemeOptions['components'] {
  const border = `1px solid ${COLORS.border[mode]}`;
  const alertVariants = (['success', 'warning', 'error'] as const).map((severity) => ({
    props: { severity },
    style: { backgroundColor: COLORS[`${severity}Container`][mode] },
  }));
  return {
    MuiAlert: { styleOverrides: { root: { variants: alertVariants } } },
    MuiAppBar: { defaultProps: { elevation: 0 }, styleOverrides: { root: { borderBottom: border } } },
    MuiAutocomplete: { defaultProps: { fullWidth: true } },
    MuiButton: { defaultProps: { disableElevation: true } },
    MuiCard: {
      defaultProps: { variant: 'outlined' },
      styleOverrides: { root: { borderRadius: 18, overflow: 'clip' } },
    },
    MuiFormControl: INPUT,
    MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
    MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: COLORS.outline[mode] } } },
    MuiTableCell: { styleOverrides: { root: { borderBottom: border } } },
    MuiTextField: INPUT,
    RaDateField: { defaultProps: { locales: 'en-GB', options: { dateStyle: 'medium' } } },
    RaLayout: { styleOverrides: { root: { '& .RaLayout-content': { padding: '8px 16px 24px' } } } },
    RaListToolbar: {
      styleOverrides: { root: { '&&, && .MuiToolbar-root': { backgroundColor: 'transparent', minHeight: 0 } } },
    },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          borderRadius: '0 18px 18px 0',
          '&.RaMenuItemLink-active': { backgroundColor: COLORS.primaryContainer[mode], fontWeight: 700 },
        },
      },
    },
    RaSimpleFormIterator: {
      styleOverrides: {
        root: {
          '& .RaSimpleFormIterator-form': { flex: 1, paddingBlock: 8 },
          // By default these buttons appear on hover, so the keyboard cannot reach them.
          '& .RaSimpleFormIterator-action': { visibility: 'visible' },
        },
      },
    },
    RaToolbar: { styleOverrides: { root: { position: 'sticky', bottom: 0, zIndex: 2, borderTop: border } } },
  };
}

export const lightTheme = createTheme('light');
export const darkTheme = createTheme('dark');
