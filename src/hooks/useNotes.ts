import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { TEXT_LIMITS } from '../constants/limits';
import type { Ride } from '../lib/storage/types';
import { tidyParagraphs } from '../lib/text/typedText';
import { RIDES } from './useRideQueries';
import { useRuntime } from './useRuntime';

interface Notes {
  text: string;
  failed: boolean;
  change(text: string): void;
  finishEditing(): void;
}

/** Stores every keystroke, so that no way of leaving loses one. Lists are read again only afterwards. */
export function useNotes(ride: Ride): Notes {
  const { rides } = useRuntime().storage;
  const queries = useQueryClient();
  const [draft, setDraft] = useState<string | null>(null);
  const edited = useRef(false);
  const write = useMutation({
    mutationFn: (text: string) => rides.setNotes(ride.id, tidyParagraphs(text, TEXT_LIMITS.notes)),
  });

  const finishEditing = useCallback(() => {
    if (edited.current) void queries.invalidateQueries({ queryKey: [RIDES] });
    edited.current = false;
  }, [queries]);
  useEffect(() => finishEditing, [finishEditing]);

  return {
    text: draft ?? ride.notes,
    failed: write.isError,
    finishEditing,
    change(text) {
      edited.current = true;
      setDraft(text);
      write.mutate(text);
    },
  };
}
