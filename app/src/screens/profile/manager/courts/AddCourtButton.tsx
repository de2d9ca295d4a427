import { MAX_COURT_COUNT, type Court } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { createDefaultCourt } from '../../../../domain/manager/courts';
import { CourtSheet } from './CourtSheet';

export function AddCourtButton({ courts }: { courts: Court[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {courts.length < MAX_COURT_COUNT ? (
        <Button icon="add" label="Add Court" onPress={() => setIsOpen(true)} />
      ) : (
        <Banner message={`A club can have at most ${MAX_COURT_COUNT} courts.`} />
      )}
      {isOpen && (
        <CourtSheet
          court={createDefaultCourt(courts)}
          courts={courts}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
