-- lz4 shrinks a typical reading set to under half its size. The default method, pglz, is several times slower.
DO $$
BEGIN
  ALTER TABLE reading_sets
    ALTER readings SET STORAGE MAIN, ALTER readings SET COMPRESSION lz4,
    ALTER evaluation SET STORAGE MAIN, ALTER evaluation SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  RAISE NOTICE 'This PostgreSQL build has no lz4, so reading_sets uses pglz';
END
$$;
--> statement-breakpoint

-- Every reading of every set that is not deleted. is_current marks the latest revision of its slot.
CREATE VIEW readings AS
SELECT reading_set.company_id, reading_set.id AS set_id, reading.*
FROM reading_sets AS reading_set, LATERAL (
  SELECT
    id,
    slot,
    revision,
    row_number() OVER (PARTITION BY slot ORDER BY revision DESC, id DESC) = 1 AS is_current,
    "valueSI" AS value_si,
    source,
    validated,
    "isStale" AS is_stale,
    "capturedAt" AS captured_at,
    probe ->> 'name' AS probe_name,
    probe ->> 'brand' AS probe_brand,
    probe ->> 'model' AS probe_model,
    probe ->> 'firmware' AS probe_firmware
  FROM json_to_recordset(reading_set.readings) AS fields (
    id uuid, slot text, revision bigint, "valueSI" double precision, source text, validated boolean,
    "isStale" boolean, "capturedAt" timestamptz, probe json
  )
) AS reading
WHERE NOT reading_set.deleted;
--> statement-breakpoint

-- is_current is false if merged edits changed a reading after the set was last evaluated.
CREATE VIEW grades AS
SELECT
  company_id,
  id AS set_id,
  (evaluation ->> 'engineVersion')::bigint AS engine_version,
  NOT EXISTS (
    SELECT FROM readings AS reading
    WHERE reading.company_id = reading_set.company_id AND reading.set_id = reading_set.id
      AND reading.is_current AND NOT (evaluation -> 'inputReadingIds')::jsonb ? reading.id::text
  ) AS is_current,
  (evaluation #>> '{signals,superheatK}')::double precision AS superheat_k,
  (evaluation #>> '{superheat,targetK}')::double precision AS superheat_target_k,
  evaluation #>> '{superheat,grade}' AS superheat_grade,
  (evaluation #>> '{signals,subcoolingK}')::double precision AS subcooling_k,
  (evaluation #>> '{subcooling,targetK}')::double precision AS subcooling_target_k,
  evaluation #>> '{subcooling,grade}' AS subcooling_grade,
  (evaluation #>> '{grade,chargeGraded}')::boolean AS charge_graded,
  evaluation #>> '{grade,chargeDirection}' AS charge_direction,
  evaluation #>> '{grade,reason}' AS not_graded_reason,
  evaluation ->> 'chargeAdvice' AS charge_advice,
  evaluation ->> 'diagnosisStatus' AS diagnosis_status,
  evaluation #>> '{ambiguity,decidingMeasurement}' AS deciding_measurement
FROM reading_sets AS reading_set
WHERE NOT deleted;
--> statement-breakpoint

CREATE VIEW fault_ranks AS
SELECT
  reading_set.company_id,
  reading_set.id AS set_id,
  fault.rank,
  fault."faultCode" AS fault_code,
  fault."forEvidence" AS for_evidence,
  fault."againstEvidence" AS against_evidence,
  fault.checks
FROM reading_sets AS reading_set, json_to_recordset(reading_set.evaluation -> 'faultRanks') AS fault (
  rank bigint, "faultCode" text, "forEvidence" jsonb, "againstEvidence" jsonb, checks text[]
)
WHERE NOT reading_set.deleted;
