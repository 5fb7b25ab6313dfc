- id: sabota-lark
  commonName: Sabota Lark
  scientificName: Calendulauda sabota
  afrikaansName: Sabotalewerik
  scientificSynonyms: [Mirafra sabota]
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, white]
  habitats: [woodland, mopane, grassland, rocky]
  activity: day
  similarSpecies: [monotonous-lark, rufous-naped-lark, bushveld-pipit]
  feeding: >-
    Walks over bare patches picking up grass seeds and insects, and is not known to need drinking
    water.
  behaviour: >-
    Sings a rambling medley from the top of a small tree, weaving in the calls of many other birds.
  habitat: >-
    Open thornveld and mopane scrub, often on stony soil.
  conservation: >-
    Nearly confined to southern Africa, where it copes well with grazed and bushy veld.
  fieldNotes: >-
    A streaky lark with a bold white eyebrow and no rufous in the wing, unlike Monotonous and
    Rufous-naped Larks. The lark most often seen in Kruger, perching on roadside bushes throughout
    the year.

- id: rufous-naped-lark
  commonName: Rufous-naped Lark
  scientificName: Corypha africana
  afrikaansName: Rooineklewerik
  scientificSynonyms: [Mirafra africana]
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, orange]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [sabota-lark, monotonous-lark]
  feeding: >-
    Digs at the base of grass tufts for beetles, grasshoppers and seeds.
  behaviour: >-
    The male whistles a simple tree-lee-loo from a termite mound, every so often rattling his wings
    so hard that he lifts off the perch.
  habitat: >-
    Open grassland with scattered bushes and mounds.
  conservation: >-
    Widespread on cattle pasture, but displaced by ploughing and dense bush.
  fieldNotes: >-
    Stout and longish-billed, with a short crest and rusty wings that the smaller Sabota Lark lacks.
    The nape itself is seldom obviously rufous. Conspicuous on the eastern plains while singing in
    summer, and hard to find in winter.

- id: monotonous-lark
  commonName: Monotonous Lark
  scientificName: Mirafra passerina
  afrikaansName: Bosveldlewerik
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, white]
  habitats: [woodland, mopane, grassland]
  activity: day
  similarSpecies: [sabota-lark, rufous-naped-lark]
  feeding: >-
    Gathers insects and seeds on the ground, out of sight among the grass.
  behaviour: >-
    Males repeat one short, gurgling phrase all day and through moonlit nights, dozens within
    earshot of each other.
  habitat: >-
    Open woodland and mopane with fresh grass and bare patches.
  conservation: >-
    Its nomadic life makes it hard to count, and requires large areas of natural savanna.
  fieldNotes: >-
    Small and stubby-billed, with a white throat that bulges in song, a faint eyebrow and rufous
    wing edges. Sabota Lark has a much stronger eyebrow. Arrives unpredictably and in numbers after
    heavy summer rain, and is hardly seen in dry years.

- id: red-capped-lark
  commonName: Red-capped Lark
  scientificName: Calandrella cinerea
  afrikaansName: Rooikoplewerik
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, tan, white, orange]
  habitats: [grassland]
  activity: day
  similarSpecies: [rufous-naped-lark, chestnut-backed-sparrow-lark, african-pipit]
  feeding: >-
    Runs across open ground pecking at seeds and small insects, and breaks up dry dung.
  behaviour: >-
    Forms restless flocks that rise with sparrow-like chirps and soon drop again. It visits water
    regularly in hot weather.
  habitat: >-
    Very short or burnt grass and the dry edges of pans.
  conservation: >-
    Thrives on heavily grazed land and fallow fields elsewhere in the country.
  fieldNotes: >-
    A slim lark with a rufous cap and matching patches beside the breast. Its white underparts are
    unstreaked, unlike those of Sabota Lark and African Pipit. Scarce and erratic; check burns and
    trampled ground near waterholes on the open plains.

- id: dusky-lark
  commonName: Dusky Lark
  scientificName: Pinarocorys nigricans
  afrikaansName: Donkerlewerik
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: s
  colours: [brown, black, white]
  habitats: [woodland, grassland]
  activity: day
  similarSpecies: [groundscraper-thrush]
  feeding: >-
    Hunts termites, beetles and other insects on foot, favouring recently burnt ground.
  behaviour: >-
    Pauses every few steps to flick its wings open. It breeds in south-central Africa during the dry
    season and comes south with the rains.
  habitat: >-
    Open woodland with short grass.
  conservation: >-
    Poorly studied, with numbers that differ greatly from one summer to the next.
  fieldNotes: >-
    Large and very dark above, with a boldly marked black and white face, a spotted breast and
    whitish legs. Groundscraper Thrush is greyer and more upright. An uncommon visitor, seen on
    gravel roads mostly from December to April.

- id: chestnut-backed-sparrow-lark
  commonName: Chestnut-backed Sparrow-Lark
  scientificName: Eremopterix leucotis
  afrikaansName: Rooiruglewerik
  otherNames: [Chestnut-backed Finchlark, Chestnut-backed Sparrowlark]
  category: bird
  family: Alaudidae
  iucn: LC
  sizeClass: xs
  colours: [brown, black, white, tan]
  habitats: [grassland, mopane]
  activity: day
  similarSpecies: [red-capped-lark]
  feeding: >-
    Husks grass seeds with its finch-like bill, and catches insects for its nestlings.
  behaviour: >-
    Flocks shuffle over bare earth, rise suddenly, circle low and settle again. They often nest in
    the dry season.
  habitat: >-
    Sparsely grassed plains, burns and road verges.
  conservation: >-
    Moves freely to wherever conditions suit it, including harvested cropland.
  fieldNotes: >-
    The male is black with big white ear patches and chestnut wings. Females are mottled, with a
    pale collar and a dark belly patch. The rare Grey-backed Sparrow-Lark has no chestnut. Present
    all year, mainly on the eastern plains, where flocks follow the seeding grass.

- id: african-pipit
  commonName: African Pipit
  scientificName: Anthus cinnamomeus
  afrikaansName: Gewone Koester
  otherNames: [Grassveld Pipit, Grassland Pipit, Richard's Pipit]
  scientificSynonyms: [Anthus novaeseelandiae cinnamomeus]
  category: bird
  family: Motacillidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, white]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [bushveld-pipit, sabota-lark]
  feeding: >-
    Chases small insects through short grass in quick runs, stopping to stand tall.
  behaviour: >-
    Dips its tail as it walks. Displaying males climb in a series of loops, chinking at each one,
    and then dive to earth.
  habitat: >-
    Open grassland, burnt areas and the dry margins of dams.
  conservation: >-
    The region's commonest pipit, well suited to airstrips, pasture and playing fields.
  fieldNotes: >-
    Slimmer and longer-legged than a lark, with a striped face, streaked breast, yellowish bill base
    and white outer tail. Bushveld Pipit is smaller and plainer-faced. Resident on grazed flats
    around waterholes, particularly in the east.

- id: bushveld-pipit
  commonName: Bushveld Pipit
  scientificName: Anthus caffer
  afrikaansName: Bosveldkoester
  otherNames: [Bush Pipit]
  category: bird
  family: Motacillidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [african-pipit, sabota-lark]
  feeding: >-
    Creeps among grass tufts and fallen leaves in search of small insects.
  behaviour: >-
    When disturbed it flies jerkily up into a tree with a wheezy note, instead of landing on the
    ground again.
  habitat: >-
    Open broad-leaved woodland with thin grass and bare patches.
  conservation: >-
    Sparse and easily missed, so changes in its numbers could pass unnoticed.
  fieldNotes: >-
    A small, short-tailed pipit with a rather blank face and fine streaks on the breast. African
    Pipit is taller, with a strong eyebrow and moustache. An uncommon resident, found mainly in
    bushwillow country in the south and west.

- id: yellow-throated-longclaw
  commonName: Yellow-throated Longclaw
  scientificName: Macronyx croceus
  afrikaansName: Geelkeelkalkoentjie
  category: bird
  family: Motacillidae
  iucn: LC
  gbifTaxonKey: 5230851
  sizeClass: s
  colours: [yellow, brown, black]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [golden-breasted-bunting]
  feeding: >-
    Takes grasshoppers, beetles and other invertebrates from deep in the grass, striding over
    tussocks on very long toes.
  behaviour: >-
    Whistles from the top of a bush, and flies with stiff bursts of flapping between glides, showing
    white tail corners.
  habitat: >-
    Rank, moist grassland and vlei margins.
  conservation: >-
    Needs thick grass for nesting, and retreats when drought or grazing removes it.
  fieldNotes: >-
    Streaked brown from behind but brilliant yellow in front, with a broad black necklace.
    Golden-breasted Bunting has a striped head and no necklace. Resident wherever the grass is rank;
    try Pretoriuskop and the plains between Crocodile Bridge and Tshokwane.

- id: african-pied-wagtail
  commonName: African Pied Wagtail
  scientificName: Motacilla aguimp
  afrikaansName: Bontkwikkie
  otherNames: [Pied Wagtail]
  category: bird
  family: Motacillidae
  iucn: LC
  gbifTaxonKey: 2490308
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white]
  habitats: [water, riverine, camp, rocky]
  activity: day
  feeding: >-
    Trots along the water's edge snapping up flies, and leaps into the air after mayflies and
    dragonflies.
  behaviour: >-
    Pumps its long tail continually. Pairs are confiding and sing a sweet, varied song from rocks
    and rooftops.
  habitat: >-
    Rivers with sandbanks and boulders, dam walls and nearby lawns.
  conservation: >-
    Nests readily on bridges, boats and buildings, and is welcomed around homes.
  fieldNotes: >-
    The only boldly black and white wagtail here, with a broad white eyebrow, a black breast band
    and a large white wing patch. Present all year at nearly every crossing of the permanent rivers.
