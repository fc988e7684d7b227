import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { type DefaultValues, type Path, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Units } from '../../formatting/formatMeasurements';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import type { ValueKey } from '../../storage/ValueStore';
import type { ToolForm, ToolValues } from './toolForms';

interface ToolFormState<Values extends ToolValues, Input> extends Pick<
  UseFormReturn<Values, unknown, Input>,
  'control' | 'setValue' | 'reset' | 'handleSubmit'
> {
  values: Values;
  /** `undefined` until every field is valid. */
  input: Input | undefined;
  units: Units;
}

const storedValuesSchema = z.record(z.string(), z.string());

/**
 * Runs a form that is parsed on every keystroke and remembers its text, separately for each system of units.
 * `createForm` must keep its identity between renders.
 */
export function useToolForm<Values extends ToolValues, Input>(
  createForm: (units: Units) => ToolForm<Values, Input>,
): ToolFormState<Values, Input> {
  // A change of units that syncs from another device must not reinterpret the typed numbers.
  const [units] = useState(useSettings().units);
  const { accountValueStore } = useStores();
  const { name, defaultValues, schema } = useMemo(() => createForm(units), [createForm, units]);
  const key = useMemo<ValueKey<ToolValues> | null>(
    () => (name === null ? null : { name: `tools/${name}/${units}`, schema: storedValuesSchema, defaultValue: {} }),
    [name, units],
  );
  const { control, setValue, reset, handleSubmit, subscribe, trigger } = useForm<Values, unknown, Input>({
    mode: 'all',
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...(key && accountValueStore.getValue(key)) } as DefaultValues<Values>,
  });
  const values = useWatch({ control }) as Values;

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    return subscribe({
      formState: { values: true },
      callback: (state) => accountValueStore.setValue(key, { ...state.values }),
    });
  }, [subscribe, accountValueStore, key]);

  // Shows the errors of restored text, and those that a change in another field causes.
  useEffect(() => {
    void trigger(Object.keys(values).filter((field) => values[field] !== '') as Path<Values>[]);
  }, [trigger, values]);

  const input = useMemo(() => schema.safeParse(values).data, [schema, values]);
  return { control, setValue, reset, handleSubmit, values, input, units };
}
