import type { ProjectStatus } from '@crochet/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ScreenFrame } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Heading } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import { ProjectCard } from './ProjectCard';
import { sortByLastUse } from './sortByLastUse';
import { useLastUsedProject } from './useLastUsedProject';
import { useProjectActivation } from './useProjectActivation';

const STATUS_SECTIONS: { key: ProjectStatus; title: string }[] = [
  { key: 'active', title: 'Active' },
  { key: 'paused', title: 'Paused' },
  { key: 'finished', title: 'Finished' },
];

export function ProjectsScreen(): ReactElement {
  const { recordStore } = useStores();
  const { openNewProject } = useProjectActivation();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  // Counting changes the order without changing a project record.
  useLastUsedProject();
  const projects = sortByLastUse(recordStore, useRecords('project'));
  const menuProject = projects.find(({ id }) => id === menuProjectId);
  const sections = STATUS_SECTIONS.map((section) => ({
    ...section,
    data: projects.filter(({ data }) => data.status === section.key),
  }));
  return (
    <ScreenFrame footer={<Button label="New project" icon={Plus} onPress={openNewProject} />}>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ScreenTitle title="Projects" />}
        ListEmptyComponent={
          <EmptyState
            icon={Layers}
            title="No projects yet"
            message="Start from a pattern, or start blank and just count rows. Your place is saved with every tap."
          />
        }
        renderSectionHeader={({ section }) => <Heading>{section.title}</Heading>}
        renderItem={({ item }) => (
          <ProjectCard
            project={item}
            action={
              <IconButton
                icon={Ellipsis}
                label={`Options for ${item.data.name}`}
                onPress={() => setMenuProjectId(item.id)}
              />
            }
          />
        )}
      />
      {menuProject && <ProjectActionsSheet project={menuProject} onClose={() => setMenuProjectId(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
