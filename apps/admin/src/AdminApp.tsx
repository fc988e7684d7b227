import CollectionsIcon from '@mui/icons-material/CollectionsOutlined';
import ReportsIcon from '@mui/icons-material/FlagOutlined';
import PatternsIcon from '@mui/icons-material/MenuBookOutlined';
import VideosIcon from '@mui/icons-material/SmartDisplayOutlined';
import { CssBaseline } from '@mui/material';
import { QueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Admin, AppBar, Layout, Resource, ToggleThemeButton } from 'react-admin';
import { Navigate } from 'react-router-dom';

import { dataProvider } from './api/dataProvider';
import { authProvider } from './auth/authProvider';
import { LoginPage } from './auth/LoginPage';
import { SignInLinkPage } from './auth/SignInLinkPage';
import { CollectionCreate, CollectionEdit } from './collections/CollectionForm';
import { CollectionList } from './collections/CollectionList';
import { PatternCreate, PatternEdit } from './patterns/PatternForm';
import { PatternList } from './patterns/PatternList';
import { ReportList } from './reports/ReportList';
import { SchedulePage } from './schedule/SchedulePage';
import { i18nProvider } from './ui/i18nProvider';
import { darkTheme, lightTheme } from './ui/theme';
import { VideoEdit } from './videos/VideoEdit';
import { VideoList } from './videos/VideoList';

// A refetch resets an open form, which would discard what the editor has typed.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchOnWindowFocus: false, refetchOnReconnect: false, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** Has no refresh button, for the same reason. */
function AdminAppBar(): ReactElement {
  return <AppBar alwaysOn toolbar={<ToggleThemeButton />} />;
}

function RedirectToSchedule(): ReactElement {
  return <Navigate to="/" replace />;
}

function AdminLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Layout appBar={AdminAppBar} appBarAlwaysOn>
      <CssBaseline enableColorScheme />
      {children}
    </Layout>
  );
}

export function AdminApp(): ReactElement {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      loginPage={LoginPage}
      authCallbackPage={SignInLinkPage}
      dashboard={SchedulePage}
      catchAll={RedirectToSchedule}
      layout={AdminLayout}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
    >
      <Resource name="patterns" icon={PatternsIcon} list={PatternList} create={PatternCreate} edit={PatternEdit} />
      <Resource
        name="collections"
        icon={CollectionsIcon}
        list={CollectionList}
        create={CollectionCreate}
        edit={CollectionEdit}
      />
      <Resource
        name="videos"
        options={{ label: 'Stitch videos' }}
        icon={VideosIcon}
        list={VideoList}
        edit={VideoEdit}
      />
      <Resource name="reports" options={{ label: 'AI reports' }} icon={ReportsIcon} list={ReportList} />
    </Admin>
  );
}
