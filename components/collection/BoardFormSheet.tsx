// Creates a board, or changes the name, background and visibility of `board`.
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { LIMITS } from '../../api/generatedLimits';
import {
  createBoard,
  DEFAULT_BOARD_FIELDS,
  updateBoard,
  type BoardFields,
} from '../../store/collection/boardActions';
import { selectBoards } from '../../store/collection/selectors';
import type { Board } from '../../store/collection/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { SheetContent } from '../SheetContent';
import { SwitchRow } from '../SwitchRow';
import { BackgroundPicker } from './BackgroundPicker';
import { FormSheet, type SheetFormProps } from './FormSheet';

interface BoardFormProps {
  board?: Board;
  onCreated?: (board: Board) => void;
}

function BoardForm({ board, onCreated, onDirtyChange, onDone }: BoardFormProps & SheetFormProps) {
  const dispatch = useAppDispatch();
  const isAtLimit = useAppSelector((state) => !board && selectBoards(state).length >= LIMITS.boardCount);
  // A change that arrives from another device while the form is open is not an edit of the collector's.
  const [initialBoard] = useState(board);
  const { control, handleSubmit, formState } = useForm<BoardFields>({
    defaultValues: board ?? DEFAULT_BOARD_FIELDS,
  });
  const isNameDirty = Boolean(formState.dirtyFields.name);
  useEffect(() => onDirtyChange(isNameDirty), [isNameDirty, onDirtyChange]);

  const submitForm = handleSubmit((fields) => {
    onDone();
    if (initialBoard) return dispatch(updateBoard(initialBoard, fields));
    const createdBoard = dispatch(createBoard(fields));
    onCreated?.(createdBoard);
  });

  return (
    <SheetContent
      title={board ? 'Edit board' : 'New board'}
      footer={
        <Button
          label={board ? 'Save' : 'Create board'}
          disabled={isAtLimit}
          onPress={() => void submitForm()}
        />
      }
    >
      {isAtLimit && (
        <Notice
          tone="warning"
          message={`You have ${LIMITS.boardCount} boards, the limit. Delete one to make room.`}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Board name"
        placeholder="Castles, Trip 2027…"
        autoFocus={!board}
        maxLength={LIMITS.boardNameLength}
        returnKeyType="done"
        rules={{ validate: (name) => name.trim() !== '' || 'Give your board a name.' }}
      />
      <Controller
        control={control}
        name="background"
        render={({ field }) => <BackgroundPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="isPublic"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              label="Public board"
              icon={field.value ? 'earth' : 'lock-closed'}
              caption={
                field.value
                  ? 'Other collectors can see it on your profile.'
                  : 'Only you can see it, and its pins are hidden from your shared collection.'
              }
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </SheetContent>
  );
}

export function BoardFormSheet({
  isOpen,
  onClose,
  ...formProps
}: BoardFormProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      renderForm={(sheetProps) => <BoardForm {...formProps} {...sheetProps} />}
    />
  );
}
