import type {MigrationInterface, QueryRunner} from 'typeorm';

export class RemovedSalesAndPayouts1799642517218 implements MigrationInterface {
  name = 'RemovedSalesAndPayouts1799642517218';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "CHK_cf62281ebb2540253e6275d84f"
        `);
    await queryRunner.query(`
            CREATE TABLE "removed_sale" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "queue_entry_json" text NOT NULL,
                "lines" jsonb NOT NULL,
                "amount" bigint NOT NULL,
                "sold_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "reason" text NOT NULL,
                "removed_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "removed_by" uuid NOT NULL,
                CONSTRAINT "UQ_ca22a0dc26ddf8a043b40e5753b" UNIQUE ("shop_id", "client_id"),
                CONSTRAINT "PK_59058d56acc5d24cf95a9ff6fa4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ceb2f816d978ed6eaee43c5391" ON "removed_sale" ("shop_id", "removed_at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "CHK_02d0f5ef394ea233d00908aa9a" CHECK (
                    kind IN (
                        'sale',
                        'void',
                        'return',
                        'payment',
                        'payout',
                        'opening'
                    )
                )
        `);
    await queryRunner.query(`
            ALTER TABLE "removed_sale"
            ADD CONSTRAINT "FK_f6003513d665473bf2d1f19f415" FOREIGN KEY ("removed_by") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "removed_sale"
            ADD CONSTRAINT "FK_7e65b1911789fd5a992e68c325f" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "removed_sale" DROP CONSTRAINT "FK_7e65b1911789fd5a992e68c325f"
        `);
    await queryRunner.query(`
            ALTER TABLE "removed_sale" DROP CONSTRAINT "FK_f6003513d665473bf2d1f19f415"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "CHK_02d0f5ef394ea233d00908aa9a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ceb2f816d978ed6eaee43c5391"
        `);
    await queryRunner.query(`
            DROP TABLE "removed_sale"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "CHK_cf62281ebb2540253e6275d84f" CHECK (
                    (
                        kind = ANY (
                            ARRAY ['sale'::text, 'void'::text, 'return'::text, 'payment'::text, 'opening'::text]
                        )
                    )
                )
        `);
  }
}
