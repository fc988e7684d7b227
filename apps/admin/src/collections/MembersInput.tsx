import type { CollectionInput } from '@crochet/contracts';
import RemoveIcon from '@mui/icons-material/Close';
import ImageIcon from '@mui/icons-material/ImageOutlined';
import { Autocomplete, createFilterOptions, List, ListItem, ListItemText, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { IconButtonWithTooltip } from 'react-admin';
import { useController, useFormContext } from 'react-hook-form';

import type { PatternRecord } from '../patterns/patternClient';
import { STATUS_LABELS } from '../patterns/publicationStatus';
import { useAllPatterns } from '../patterns/useAllPatterns';
import { CatalogImage } from '../ui/CatalogImage';
import { MoveButtons } from './MoveButtons';

const filterOptions = createFilterOptions<PatternRecord>({ limit: 50, trim: true });

/** The ordered patterns of a collection. */
export function MembersInput(): ReactElement {
  const { data: patterns = [], error } = useAllPatterns();
  const { setValue } = useFormContext<CollectionInput>();
  const { value: ids, onChange } = useController<CollectionInput, 'patternIds'>({ name: 'patternIds' }).field;
  const members = ids.flatMap((id) => patterns.find((pattern) => pattern.id === id) ?? []);
  return (
    <>
      <Autocomplete
        options={patterns.filter(({ id }) => !ids.includes(id))}
        filterOptions={filterOptions}
        getOptionKey={({ id }) => id}
        getOptionLabel={({ title }) => title}
        value={null}
        blurOnSelect
        onChange={(_event, pattern) => onChange(pattern ? [...ids, pattern.id] : ids)}
        renderInput={(props) => (
          <TextField {...props} label="Add a pattern" error={error !== null} helperText={error?.message} />
        )}
      />
      <List dense>
        {members.map(({ id, title, status, imageKey }) => (
          <ListItem key={id} disableGutters>
            <CatalogImage imageKey={imageKey} size={48} />
            <ListItemText primary={title} secondary={STATUS_LABELS[status]} sx={{ ml: 2 }} />
            {imageKey !== null && (
              <IconButtonWithTooltip
                label={`Put ${title} on the banner`}
                onClick={() => setValue('bannerImageKey', imageKey, { shouldDirty: true, shouldValidate: true })}
              >
                <ImageIcon />
              </IconButtonWithTooltip>
            )}
            <MoveButtons ids={ids} id={id} title={title} onChange={onChange} />
            <IconButtonWithTooltip
              label={`Remove ${title}`}
              onClick={() => onChange(ids.filter((otherId) => otherId !== id))}
            >
              <RemoveIcon />
            </IconButtonWithTooltip>
          </ListItem>
        ))}
      </List>
    </>
  );
}
