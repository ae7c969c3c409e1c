/** Usage: npx tsx scripts/probes/checkPackets.ts PACKETS_JSON. Exits with 1 if a packet decodes differently. */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { decodePacket } from './decodePacket';
import { packetSchema, type Packet } from './packetSchema';

function listMismatches(packet: Packet): string[] {
  const fields = decodePacket(packet);
  return Object.entries(packet.expected).flatMap(([name, expected]) => {
    const actual = fields[name];
    const isMatch =
      typeof expected === 'number' && typeof actual === 'number'
        ? Math.abs(actual - expected) <= packet.tolerance
        : actual === expected;
    return isMatch ? [] : `${packet.id}: ${name} must be ${String(expected)}, received ${String(actual)}`;
  });
}

function checkPackets(filePath: string): boolean {
  const packets = z
    .array(packetSchema)
    .min(1)
    .parse(JSON.parse(readFileSync(filePath, 'utf8')));
  for (const origin of new Set(packets.map((packet) => packet.origin))) {
    const group = packets.filter((packet) => packet.origin === origin);
    const matchCount = group.filter((packet) => listMismatches(packet).length === 0).length;
    console.log(`${origin}: ${matchCount} of ${group.length} packets decode as listed`);
  }
  const mismatches = packets.flatMap(listMismatches);
  mismatches.forEach((mismatch) => console.error(mismatch));
  return mismatches.length === 0;
}

const [filePath] = process.argv.slice(2);
if (filePath) {
  process.exitCode = checkPackets(filePath) ? 0 : 1;
} else {
  console.error('Usage: npx tsx scripts/probes/checkPackets.ts PACKETS_JSON');
  process.exitCode = 2;
}
