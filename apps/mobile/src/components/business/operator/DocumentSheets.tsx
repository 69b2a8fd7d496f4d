import {
  documentKinds,
  findDocument,
  type PartnerDocument,
  type SubmissionReview,
} from '@moving-quotes/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, IconButton, Notice, PhotoViewer, Row, Text, ZoomablePhoto } from '@/components/ui';
import { PhotoPreview } from '@/components/ui/PhotoPreview';
import { corners, usePalette } from '@/design-system';

import { InsuranceChip } from '../verification/InsuranceChip';
import { ChangeMark } from './ChangeMark';
import { SharedMark } from './SharedMark';

/** What a desk's window keeps for its bars, a document's heading and the top of the next one. */
const ROOM_AROUND = 312;
const LEAST_HEIGHT = 360;

type SheetProps = {
  document: PartnerDocument;
  /** Such as 1/3, which tells that more documents follow. */
  place: string;
  mark: ReactNode;
  zoomInPlace: boolean;
};

function DocumentSheet({ document, place, mark, zoomInPlace }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [viewing, setViewing] = useState(false);
  const { kind, url, expiresOn } = document;
  const name = t(`terms.target.${kind}`);
  const enlarge = t('operator.enlarge', { name });
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height - ROOM_AROUND);
  const frame = [
    styles.frame,
    zoomInPlace ? { height } : styles.preview,
    { backgroundColor: palette.muted, borderColor: palette.line },
  ];

  return (
    <Column gap="sm" testID={`document-${kind}`}>
      <Row>
        <Row wrap grow>
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          {mark}
          {expiresOn && <InsuranceChip until={expiresOn} />}
        </Row>
        <Text variant="figureSmall" ink="secondary">
          {place}
        </Text>
        <IconButton icon="expand-outline" label={enlarge} onPress={() => setViewing(true)} />
      </Row>
      <View style={frame}>
        {zoomInPlace ? (
          <ZoomablePhoto url={url} label={name} />
        ) : (
          <PhotoPreview url={url} label={name} />
        )}
      </View>
      {viewing && <PhotoViewer url={url} label={name} onClose={() => setViewing(false)} />}
    </Column>
  );
}

type Props = {
  review: SubmissionReview;
  /** Off on a phone, where dragging a photo would fight with scrolling the page. */
  zoomInPlace: boolean;
};

/** Every document at once, so that reading them takes no taps. */
export function DocumentSheets({ review, zoomInPlace }: Props): ReactElement {
  const { t } = useTranslation();
  const sent = documentKinds.filter((kind) => findDocument(review.submission, kind));
  return (
    <>
      {documentKinds.map((kind) => {
        const document = findDocument(review.submission, kind);
        const changed = review.changes.some(({ target }) => target === kind);
        if (document) {
          const place = `${sent.indexOf(kind) + 1}/${sent.length}`;
          const mark = (
            <>
              <ChangeMark review={review} target={kind} />
              <SharedMark review={review} target={kind} />
            </>
          );
          return <DocumentSheet key={kind} {...{ document, place, mark, zoomInPlace }} />;
        }
        const message = t('operator.documentRemoved', { name: t(`terms.target.${kind}`) });
        return changed && <Notice key={kind} tone="warning" message={message} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 8 / 7 },
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: corners.card },
});
