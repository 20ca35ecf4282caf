import type {MigrationInterface, QueryRunner} from 'typeorm';

/** Schema objects that entities cannot declare. */
export class SearchIndexAndAppendOnly1799632566549 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS fuzzystrmatch');
    // With fastupdate, every search would scan a pending list that each sale extends.
    await queryRunner.query(`
      CREATE INDEX title_search_index ON title
      USING gin (array_to_tsvector(string_to_array(search_text, ' '))) WITH (fastupdate = off)
    `);
    await queryRunner.query(`
      CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME; END $$
    `);
    await queryRunner.query(`
      CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON stock_movement
      FOR EACH ROW EXECUTE FUNCTION reject_modification()
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TRIGGER append_only ON stock_movement');
    await queryRunner.query('DROP FUNCTION reject_modification');
    await queryRunner.query('DROP INDEX title_search_index');
  }
}
