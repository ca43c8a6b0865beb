import {useNavigation} from '@react-navigation/native';
import type {SkPoint} from '@shopify/react-native-skia';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {DarkIconButton} from '@/components/buttons/DarkIconButton';
import {RedoIcon, UndoIcon} from '@/components/directionalIcons';
import {DarkScreenLayout} from '@/components/layout/DarkScreenLayout';
import {Text} from '@/components/Text';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import {NameSheet} from '@/modals/NameSheet';
import type {FormPhoto} from '@/photos/photoEdits';

import type {Annotation, AnnotationContext, Pen} from '../annotations';
import {useSaveAnnotations} from '../hooks/useSaveAnnotations';
import {AnnotationCanvas} from './AnnotationCanvas';
import type {Tool} from './PenControls';
import {PenControls} from './PenControls';

interface AnnotationEditorProps {
  projectId: string;
  photo: FormPhoto;
  context: AnnotationContext;
}

export function AnnotationEditor({
  projectId,
  photo,
  context,
}: AnnotationEditorProps) {
  const {t} = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const [tool, setTool] = useState<Tool>('pen');
  const [pen, setPen] = useState<Pen>({color: 'red', width: 'medium'});
  const [annotations, setAnnotations] = useState<Annotation[]>([]);
  const [undone, setUndone] = useState<Annotation[]>([]);
  const [textCenter, setTextCenter] = useState<SkPoint | null>(null);
  const saving = useSaveAnnotations(projectId, photo, context);
  const hasAnnotations = annotations.length > 0;

  const addAnnotation = (annotation: Annotation) => {
    setAnnotations(current => [...current, annotation]);
    setUndone([]);
  };
  const undo = () => {
    setAnnotations(annotations.slice(0, -1));
    setUndone([...annotations.slice(-1), ...undone]);
  };
  const redo = () => {
    setAnnotations([...annotations, undone[0]]);
    setUndone(undone.slice(1));
  };
  return (
    <DarkScreenLayout
      title={t('annotate.title')}
      actions={
        <>
          <DarkIconButton
            icon={UndoIcon}
            label={t('common:actions.undo')}
            isDisabled={!hasAnnotations}
            onPress={undo}
          />
          <DarkIconButton
            icon={RedoIcon}
            label={t('annotate.redo')}
            isDisabled={undone.length === 0}
            onPress={redo}
          />
        </>
      }
      controls={
        <>
          <PenControls
            tool={tool}
            pen={pen}
            onToolChange={setTool}
            onPenChange={setPen}
          />
          <Button
            variant="secondary"
            label={t('common:actions.save')}
            isBusy={saving.isPending}
            onPress={() =>
              hasAnnotations ? saving.mutate(annotations) : navigation.goBack()
            }
          />
        </>
      }>
      <AnnotationCanvas
        context={context}
        annotations={annotations}
        pen={tool === 'pen' ? pen : null}
        onTouchEnd={points =>
          tool === 'pen'
            ? addAnnotation({...pen, points})
            : setTextCenter(points[points.length - 1])
        }
      />
      {tool === 'text' && (
        <View
          pointerEvents="none"
          className="absolute inset-x-0 top-0 bg-ink/80 p-2">
          <Text
            maxFontSizeMultiplier={1.4}
            className="text-center font-medium text-small text-white">
            {t('annotate.textHint')}
          </Text>
        </View>
      )}
      <NameSheet
        isVisible={textCenter !== null}
        onClose={() => setTextCenter(null)}
        title={t('annotate.addText')}
        label={t('annotate.text')}
        submitLabel={t('annotate.add')}
        onSubmit={async text =>
          textCenter && addAnnotation({...pen, text, center: textCenter})
        }
      />
      <DiscardChangesSheet hasChanges={hasAnnotations && !saving.isSuccess} />
    </DarkScreenLayout>
  );
}
