import { NewProjectScreen } from './NewProjectScreen';

export const projectScreens = {
  NewProject: { screen: NewProjectScreen, options: { title: 'New project' } },
};
