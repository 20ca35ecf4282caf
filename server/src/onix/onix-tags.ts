/** The reference names of the elements that are read, with their short tags in ONIX 2.1 and 3. */
const SHORT_TAGS = {
  Header: [],
  DefaultCurrencyCode: ['m186'],
  DefaultPriceTypeCode: ['m185'],
  DefaultPriceType: ['x310'],
  Product: [],
  NotificationType: ['a002'],
  ProductIdentifier: [],
  ProductIDType: ['b221'],
  IDValue: ['b244'],
  ISBN: ['b004'],
  EAN13: ['b005'],
  DescriptiveDetail: [],
  ProductForm: ['b012'],
  Title: [],
  TitleDetail: [],
  TitleType: ['b202'],
  TitleElement: [],
  TitleElementLevel: ['x409'],
  TitleText: ['b203'],
  TitlePrefix: ['b030'],
  TitleWithoutPrefix: ['b031'],
  DistinctiveTitle: ['b028'],
  Contributor: [],
  SequenceNumber: ['b034'],
  ContributorRole: ['b035'],
  PersonName: ['b036'],
  PersonNameInverted: ['b037'],
  NamesBeforeKey: ['b039'],
  PrefixToKey: ['b247'],
  KeyNames: ['b040'],
  CorporateName: ['b047'],
  CollateralDetail: [],
  OtherText: [],
  TextContent: [],
  TextTypeCode: ['d102'],
  TextType: ['x426'],
  Text: ['d104'],
  MainDescription: ['d101'],
  PublishingDetail: [],
  Publisher: [],
  PublishingRole: ['b291'],
  PublisherName: ['b081'],
  Imprint: [],
  ImprintName: ['b079'],
  ProductSupply: [],
  SupplyDetail: [],
  Price: [],
  PriceTypeCode: ['j148'],
  PriceType: ['x462'],
  PriceAmount: ['j151'],
  CurrencyCode: ['j152'],
  TaxRatePercent1: ['j154'],
  TaxRatePercent2: ['j158'],
  Tax: [],
  TaxRatePercent: ['x472'],
} satisfies Record<string, string[]>;

export type ElementName = keyof typeof SHORT_TAGS;

/** A composite's short tag is its reference name in lower case. */
const NAMES_BY_TAG = new Map(
  Object.entries<string[]>(SHORT_TAGS).flatMap(([name, shortTags]) =>
    [name.toLowerCase(), ...shortTags].map(tag => [tag, name as ElementName]),
  ),
);

/** Returns the reference name for a tag of either style; undefined for an element that is not read. */
export function getElementName(localTag: string): ElementName | undefined {
  return NAMES_BY_TAG.get(localTag.toLowerCase());
}
