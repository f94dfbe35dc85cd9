import { PbfWriter } from 'pbf';

type Corner = { lat: number; lon: number };

function message(write) {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

function block(type: string, content: Uint8Array) {
  const blob = message((writer) => writer.writeBytesField(1, content));
  const header = message((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

const differences = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

/** An OpenStreetMap extract (.osm.pbf) of one-way streets that run from corner to corner in a ring. */
export function oneWayRing(corners: Corner[]) {
  const ids = corners.map((_, index) => index + 1);
  const words = message((writer) => {
    for (const word of ['', 'highway', 'residential', 'oneway', 'yes'])
      writer.writeStringField(1, word);
  });
  const nodes = message((writer) => {
    writer.writePackedSVarint(1, differences(ids));
    writer.writePackedSVarint(8, differences(corners.map(({ lat }) => Math.round(lat * 1e7))));
    writer.writePackedSVarint(9, differences(corners.map(({ lon }) => Math.round(lon * 1e7))));
  });
  const wayFrom = (id: number) =>
    message((writer) => {
      writer.writeVarintField(1, id);
      writer.writePackedVarint(2, [1, 3]);
      writer.writePackedVarint(3, [2, 4]);
      writer.writePackedSVarint(8, differences([id, (id % ids.length) + 1]));
    });
  const data = message((writer) => {
    writer.writeBytesField(1, words);
    writer.writeBytesField(
      2,
      message((group) => group.writeBytesField(2, nodes)),
    );
    writer.writeBytesField(
      2,
      message((group) => ids.forEach((id) => group.writeBytesField(3, wayFrom(id)))),
    );
  });
  const features = message((writer) => writer.writeStringField(4, 'DenseNodes'));
  return Buffer.concat([block('OSMHeader', features), block('OSMData', data)]);
}
