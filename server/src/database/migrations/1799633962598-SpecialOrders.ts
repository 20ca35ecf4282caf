import type {MigrationInterface, QueryRunner} from 'typeorm';

export class SpecialOrders1799633962598 implements MigrationInterface {
  name = 'SpecialOrders1799633962598';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "special_order" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "qty" integer NOT NULL,
                "reserved_qty" integer NOT NULL DEFAULT '0',
                "status" text NOT NULL DEFAULT 'waiting',
                "source" text NOT NULL,
                "customer_id" uuid,
                "name" text NOT NULL,
                "email" text NOT NULL DEFAULT '',
                "phone" text NOT NULL DEFAULT '',
                "note" text NOT NULL DEFAULT '',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "ready_at" TIMESTAMP(3) WITH TIME ZONE,
                "closed_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_83349b45d47da1201c8a3e354c" CHECK (
                    qty > 0
                    AND reserved_qty BETWEEN 0 AND qty
                ),
                CONSTRAINT "CHK_07b0bfa1a799fd3483e7dd438d" CHECK (source IN ('shop', 'website')),
                CONSTRAINT "CHK_45950e6c122d5912c391a521fe" CHECK (
                    status IN ('waiting', 'ready', 'collected', 'cancelled')
                ),
                CONSTRAINT "PK_64379383048f9c36a3594e99de2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3b6fccbd5238792d3864e74f0c" ON "special_order" ("title_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7fbbf9df0641f55e4ad28d31bd" ON "special_order" ("shop_id", "status", "created_at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order"
            ADD CONSTRAINT "FK_3b6fccbd5238792d3864e74f0c3" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order"
            ADD CONSTRAINT "FK_b510b59782f5fa3310add2aeb33" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order"
            ADD CONSTRAINT "FK_f5e6e86e11b2c34f997bcbb1f23" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "special_order" DROP CONSTRAINT "FK_f5e6e86e11b2c34f997bcbb1f23"
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order" DROP CONSTRAINT "FK_b510b59782f5fa3310add2aeb33"
        `);
    await queryRunner.query(`
            ALTER TABLE "special_order" DROP CONSTRAINT "FK_3b6fccbd5238792d3864e74f0c3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7fbbf9df0641f55e4ad28d31bd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3b6fccbd5238792d3864e74f0c"
        `);
    await queryRunner.query(`
            DROP TABLE "special_order"
        `);
  }
}
