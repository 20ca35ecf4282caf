import type {MigrationInterface, QueryRunner} from 'typeorm';

export class PurchaseOrders1799634733154 implements MigrationInterface {
  name = 'PurchaseOrders1799634733154';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "delivery" (
                "id" uuid NOT NULL,
                "purchase_order_id" uuid NOT NULL,
                "reference" text NOT NULL,
                "qty" integer NOT NULL,
                "allocations" jsonb NOT NULL,
                "staff_id" uuid NOT NULL,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_ffad7bf84e68716cd9af89003b0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9bf4801d0fca01d1a1832bce68" ON "delivery" ("purchase_order_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "purchase_order_line" (
                "purchase_order_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "qty_ordered" integer NOT NULL,
                "qty_received" integer NOT NULL DEFAULT '0',
                "unit_cost" integer NOT NULL,
                CONSTRAINT "CHK_ccf36ac0c92a1a5af03b9ca6fd" CHECK (
                    qty_ordered >= 0
                    AND qty_received >= 0
                    AND unit_cost >= 0
                ),
                CONSTRAINT "PK_68fd95af549ae705947a3ca9b6a" PRIMARY KEY ("purchase_order_id", "title_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_68a54fa0c76f87ca9fdb13de7a" ON "purchase_order_line" ("title_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "purchase_order" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "supplier_id" uuid NOT NULL,
                "number" integer NOT NULL,
                "status" text NOT NULL,
                "note" text NOT NULL DEFAULT '',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "sent_at" TIMESTAMP(3) WITH TIME ZONE,
                "due_date" date,
                CONSTRAINT "UQ_efde9314ce5bacf79ed2c9b6e03" UNIQUE ("shop_id", "number"),
                CONSTRAINT "CHK_a30c00660f6ccde451baeada10" CHECK (
                    status IN (
                        'draft',
                        'sent',
                        'partReceived',
                        'received',
                        'cancelled'
                    )
                ),
                CONSTRAINT "PK_ad3e1c7b862f4043b103a6c8c60" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e5d472be0407be4730a6f8ea39" ON "purchase_order" ("supplier_id", "sent_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_94be5c46303fdc30787cb5dccf" ON "purchase_order" ("shop_id", "status", "number")
        `);
    await queryRunner.query(`
            CREATE TABLE "supplier_return_line" (
                "supplier_return_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "qty" integer NOT NULL,
                "unit_cost" integer NOT NULL,
                CONSTRAINT "CHK_8829bff08b85be6e3b85f34da6" CHECK (
                    qty > 0
                    AND unit_cost >= 0
                ),
                CONSTRAINT "PK_b775125af9ad783c0e588ee9a24" PRIMARY KEY ("supplier_return_id", "title_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "supplier_return" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "supplier_id" uuid NOT NULL,
                "number" integer NOT NULL,
                "status" text NOT NULL,
                "authorisation_ref" text NOT NULL DEFAULT '',
                "received_credit" integer NOT NULL DEFAULT '0',
                "credit_ref" text NOT NULL DEFAULT '',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "shipped_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_871ab1a2276e448a6cec351028c" UNIQUE ("shop_id", "number"),
                CONSTRAINT "CHK_26bdade9d5fe37d6a8404519ef" CHECK (received_credit >= 0),
                CONSTRAINT "CHK_f537da08d7aba1d9ab662deb06" CHECK (
                    status IN ('draft', 'shipped', 'credited', 'cancelled')
                ),
                CONSTRAINT "PK_78855c103175d1b5a63aebbc7b2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_547732e2e57f8a44a807f726a7" ON "supplier_return" ("shop_id", "status", "number")
        `);
    await queryRunner.query(`
            ALTER TABLE "delivery"
            ADD CONSTRAINT "FK_9bf4801d0fca01d1a1832bce680" FOREIGN KEY ("purchase_order_id") REFERENCES "purchase_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "delivery"
            ADD CONSTRAINT "FK_53d8c61dd0e36e2f7c650458b6d" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order_line"
            ADD CONSTRAINT "FK_5d8c68b77890a17d89746f2f861" FOREIGN KEY ("purchase_order_id") REFERENCES "purchase_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order_line"
            ADD CONSTRAINT "FK_68a54fa0c76f87ca9fdb13de7a6" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order"
            ADD CONSTRAINT "FK_3dacab5c4a43cecc0e48f5edb12" FOREIGN KEY ("supplier_id") REFERENCES "supplier"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order"
            ADD CONSTRAINT "FK_ec5703a5890cbe4a4c5e9911d04" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return_line"
            ADD CONSTRAINT "FK_da1a6ed45468697970c31d8e101" FOREIGN KEY ("supplier_return_id") REFERENCES "supplier_return"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return_line"
            ADD CONSTRAINT "FK_d8b8b2bc5c046d39b2a85e7d304" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return"
            ADD CONSTRAINT "FK_3ac77901f7c3d689d1ce72b9385" FOREIGN KEY ("supplier_id") REFERENCES "supplier"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return"
            ADD CONSTRAINT "FK_af5f70cc3dbfe2ac9f753e66b8e" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
      CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON delivery
      FOR EACH ROW EXECUTE FUNCTION reject_modification()
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "supplier_return" DROP CONSTRAINT "FK_af5f70cc3dbfe2ac9f753e66b8e"
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return" DROP CONSTRAINT "FK_3ac77901f7c3d689d1ce72b9385"
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return_line" DROP CONSTRAINT "FK_d8b8b2bc5c046d39b2a85e7d304"
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier_return_line" DROP CONSTRAINT "FK_da1a6ed45468697970c31d8e101"
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order" DROP CONSTRAINT "FK_ec5703a5890cbe4a4c5e9911d04"
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order" DROP CONSTRAINT "FK_3dacab5c4a43cecc0e48f5edb12"
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order_line" DROP CONSTRAINT "FK_68a54fa0c76f87ca9fdb13de7a6"
        `);
    await queryRunner.query(`
            ALTER TABLE "purchase_order_line" DROP CONSTRAINT "FK_5d8c68b77890a17d89746f2f861"
        `);
    await queryRunner.query(`
            ALTER TABLE "delivery" DROP CONSTRAINT "FK_53d8c61dd0e36e2f7c650458b6d"
        `);
    await queryRunner.query(`
            ALTER TABLE "delivery" DROP CONSTRAINT "FK_9bf4801d0fca01d1a1832bce680"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_547732e2e57f8a44a807f726a7"
        `);
    await queryRunner.query(`
            DROP TABLE "supplier_return"
        `);
    await queryRunner.query(`
            DROP TABLE "supplier_return_line"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_94be5c46303fdc30787cb5dccf"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e5d472be0407be4730a6f8ea39"
        `);
    await queryRunner.query(`
            DROP TABLE "purchase_order"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_68a54fa0c76f87ca9fdb13de7a"
        `);
    await queryRunner.query(`
            DROP TABLE "purchase_order_line"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9bf4801d0fca01d1a1832bce68"
        `);
    await queryRunner.query(`
            DROP TABLE "delivery"
        `);
  }
}
