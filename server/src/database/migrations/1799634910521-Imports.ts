import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Imports1799634910521 implements MigrationInterface {
  name = 'Imports1799634910521';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "reference_title" (
                "shop_id" uuid NOT NULL,
                "isbn" text NOT NULL,
                "title" text NOT NULL,
                "author" text NOT NULL,
                "publisher" text NOT NULL,
                "format" text NOT NULL,
                "description" text NOT NULL,
                "price_minor" integer,
                "currency" text NOT NULL,
                "price_excludes_tax" boolean NOT NULL,
                "tax_rate_pct" numeric(6, 3),
                CONSTRAINT "CHK_8a75ba57c214fb09afa3a0c8d1" CHECK (format IN ('hardback', 'paperback', 'other')),
                CONSTRAINT "PK_091d06cb22976ddb40a43492ac9" PRIMARY KEY ("shop_id", "isbn")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "import_job" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "staff_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "status" text NOT NULL DEFAULT 'uploaded',
                "file_name" text NOT NULL,
                "sheet_name" text NOT NULL,
                "source_name" text NOT NULL,
                "headers" text array NOT NULL,
                "samples" text array NOT NULL,
                "column_count" integer NOT NULL,
                "row_count" integer NOT NULL,
                "mapping" jsonb NOT NULL,
                "updates_existing" boolean NOT NULL DEFAULT true,
                "allows_missing_price" boolean NOT NULL DEFAULT false,
                "create_count" integer NOT NULL DEFAULT '0',
                "update_count" integer NOT NULL DEFAULT '0',
                "unchanged_count" integer NOT NULL DEFAULT '0',
                "refused_count" integer NOT NULL DEFAULT '0',
                "notice_count" integer NOT NULL DEFAULT '0',
                "written_count" integer NOT NULL DEFAULT '0',
                "last_written_row_number" integer NOT NULL DEFAULT '0',
                "failure_count" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_f303208585b0beba5a2a96c7d96" UNIQUE ("shop_id", "kind"),
                CONSTRAINT "CHK_527c23190afcb6e5e6c79665a3" CHECK (
                    status IN (
                        'uploaded',
                        'previewed',
                        'importing',
                        'failed',
                        'completed'
                    )
                ),
                CONSTRAINT "CHK_c8817fff332db438c93d7b1d59" CHECK (kind IN ('titles', 'customers')),
                CONSTRAINT "PK_65b4c7eccb8120972a7b8da7682" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "import_chunk" (
                "job_id" uuid NOT NULL,
                "chunk_index" integer NOT NULL,
                "rows" json NOT NULL,
                CONSTRAINT "PK_e6d5c81b7fc43ed6eb41d0fcd13" PRIMARY KEY ("job_id", "chunk_index")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "import_row" (
                "job_id" uuid NOT NULL,
                "row_number" integer NOT NULL,
                "outcome" text NOT NULL,
                "record_id" uuid,
                "record" jsonb NOT NULL,
                "changes" jsonb NOT NULL,
                "problems" jsonb NOT NULL,
                "cells" jsonb NOT NULL,
                CONSTRAINT "CHK_73f6defc3baee5d536408cacd2" CHECK (
                    outcome IN ('create', 'update', 'unchanged', 'refused')
                ),
                CONSTRAINT "PK_64e05d8e3f9e759d9f393f1de88" PRIMARY KEY ("job_id", "row_number")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "reference_title"
            ADD CONSTRAINT "FK_2f8f74e0bf7e2dd0769db587259" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_job"
            ADD CONSTRAINT "FK_aa00f310719bec3f36966df5a68" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_job"
            ADD CONSTRAINT "FK_9855f52f37a2b5805da18ab1b8d" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_chunk"
            ADD CONSTRAINT "FK_f238c64cfe9dcb7c5ad3ba487fc" FOREIGN KEY ("job_id") REFERENCES "import_job"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_row"
            ADD CONSTRAINT "FK_fd911b9c3c8b391419aa01805fc" FOREIGN KEY ("job_id") REFERENCES "import_job"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "import_row" DROP CONSTRAINT "FK_fd911b9c3c8b391419aa01805fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "import_chunk" DROP CONSTRAINT "FK_f238c64cfe9dcb7c5ad3ba487fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "import_job" DROP CONSTRAINT "FK_9855f52f37a2b5805da18ab1b8d"
        `);
    await queryRunner.query(`
            ALTER TABLE "import_job" DROP CONSTRAINT "FK_aa00f310719bec3f36966df5a68"
        `);
    await queryRunner.query(`
            ALTER TABLE "reference_title" DROP CONSTRAINT "FK_2f8f74e0bf7e2dd0769db587259"
        `);
    await queryRunner.query(`
            DROP TABLE "import_row"
        `);
    await queryRunner.query(`
            DROP TABLE "import_chunk"
        `);
    await queryRunner.query(`
            DROP TABLE "import_job"
        `);
    await queryRunner.query(`
            DROP TABLE "reference_title"
        `);
  }
}
