import { formatNaira } from '@ojaiki/shared';

import { Card, DescriptionList, ImageGallery } from './ui';

export function SnapshotCard({ title, aside, snapshot }) {
  return (
    <Card title={title} aside={aside}>
      <div>
        <h3 className="text-[17px] font-semibold wrap-anywhere">{snapshot.title}</h3>
        {snapshot.amountKobo !== null && (
          <p className="text-lg font-bold text-link">{formatNaira(snapshot.amountKobo)}</p>
        )}
      </div>
      {snapshot.text && <Quotation>{snapshot.text}</Quotation>}
      <ImageGallery images={snapshot.photoUrls.map((url, index) => ({ url, label: `Photo ${index + 1}` }))} />
      <DescriptionList entries={snapshot.details} />
    </Card>
  );
}

/** Text that a member wrote. */
export function Quotation({ children }) {
  return (
    <blockquote className="rounded-xl bg-page px-4 py-3 text-sm wrap-anywhere whitespace-pre-line">
      {children}
    </blockquote>
  );
}
