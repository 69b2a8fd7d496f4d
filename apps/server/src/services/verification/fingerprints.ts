import {
  documentKinds,
  permitKey,
  type Application,
  type DocumentKind,
  type DocumentUrls,
  type PartnerDocument,
  type SharedDetail,
} from '@moving-quotes/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { uploads } from '../../db/schema';
import type { Scope } from '../context';
import { uploadIdOf } from '../uploads/storage';
import { currentSubmissions, type SubmissionRecord } from './submissions';

type Digests = SubmissionRecord['digests'];

/** The stored image is hashed and not the file as it came, so tags and file names do not count. */
export async function digestsOf(
  { db }: Scope,
  ownerId: string,
  documents: PartnerDocument[],
): Promise<Digests> {
  const ids = documents.map(({ url }) => uploadIdOf(url));
  const rows = await db
    .select({ id: uploads.id, digest: sql<string>`encode(sha256(${uploads.full}), 'hex')` })
    .from(uploads)
    .where(and(eq(uploads.ownerId, ownerId), inArray(uploads.id, ids)));
  return Object.fromEntries(
    documents.map(({ kind }, index) => [kind, rows.find(({ id }) => id === ids[index])?.digest]),
  );
}

export function fingerprint(detail: SharedDetail, value: string): string {
  return `${detail}:${value}`;
}

export function fingerprintsOf(application: Application, digests: Digests): string[] {
  const { bizRegNo, businessPhone, permitNo } = application;
  return [
    fingerprint('bizRegNo', bizRegNo),
    fingerprint('businessPhone', businessPhone),
    ...(permitNo ? [fingerprint('permitNo', permitKey(permitNo))] : []),
    ...Object.values(digests).map((digest) => fingerprint('document', digest)),
  ];
}

/** The kinds for which a partner has uploaded again the file that they last submitted. */
export async function findRepeatedDocuments(
  scope: Scope,
  partnerId: string,
  urls: DocumentUrls,
): Promise<DocumentKind[]> {
  const documents = documentKinds.flatMap((kind) =>
    urls[kind] ? [{ kind, url: urls[kind] }] : [],
  );
  const [digests, [newest]] = await Promise.all([
    digestsOf(scope, partnerId, documents),
    currentSubmissions(scope, partnerId),
  ]);
  return documentKinds.filter((kind) => digests[kind] && digests[kind] === newest?.digests[kind]);
}
