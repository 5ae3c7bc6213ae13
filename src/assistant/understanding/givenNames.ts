/** Common English and Spanish given names and titles, folded. Names that are also adjectives are left out. */
export const GIVEN_NAMES: ReadonlySet<string> = new Set(
  `dr dra mr mrs ms miss don dona sr sra senor senora
  aaron abby adam adrian adriana agustin aitor alan alba albert alberto alejandra alejandro alex alexander alexandra
  alfonso alfredo ali alice alicia alison alvaro amanda amber amelia amy ana andrea andres andrew andy angel angela ann
  anna anne annie anthony antonia antonio arthur arturo ashley austin ava barbara bea beatriz becky belen ben benjamin
  beth betty bill billy blanca bob bobby brad brandon brenda brian brittany bruce bruno camila carl carla carlos carmen
  carol carolina caroline catalina catherine cathy cecilia cesar charles charlie charlotte chloe chris christina
  christine christopher cindy claire clara claudia craig cristina dan dani daniel daniela danny dave david debbie
  deborah dennis derek diana diane diego dolores donald donna doug dylan ed eddie eduardo edward elena elisa elizabeth
  ellen emilio emily emma enrique eric erica erin esteban esther ethan eva evan federico felipe felix fernanda fernando
  francisco frank fred gabriel gabriela gary george gloria gonzalo grace greg guadalupe guillermo gustavo hannah harry
  heather hector helen henry holly hugo ian ignacio ines irene isaac isabel isabella ivan jack jackie jacob jaime jake
  james jamie jane janet jason javi javier jeff jen jennifer jenny jeremy jerry jess jessica jesus jill jim jimmy joan
  joaquin joe joey john johnny jon jonathan jordan jordi jorge jose joseph josh joshua juan juana judy julia julian
  julie julio justin karen kate katherine kathy katie keith kelly ken kevin kim kyle larry laura lauren leo liam lily
  linda lisa liz lola lorena lucas lucia lucy luis luisa luke manolo manuel manuela marco marcos margaret margarita
  maria mariana marie marina mario mark marta martha martin martina mary mateo matt matthew max megan melissa mercedes
  mia michael michelle miguel mike miriam mohammed molly monica nacho nancy natalia natalie nathan nerea nick nicolas
  nicole noah nora nuria oliver olivia omar oscar pablo paco pam paola pat patricia patrick paul paula pedro pepe pete
  peter phil pilar priya rachel rafa rafael ramon raquel raul ray rebecca ricardo richard rick rita rob robert roberto
  robin rocio rodrigo roger ron rosa rose ruben ruth ryan sally sam samantha samuel sandra santiago sara sarah scott
  sean sebastian sergio sharon silvia simon sofia sonia sophia sophie stacy stephanie stephen steve steven sue susan
  susana ted teresa terry thomas tiffany tim tina todd tom tomas tommy tony tracy tyler valentina valeria vanessa
  veronica vicente victor victoria vincent walter wendy william ximena yolanda zach zoe`.split(/\s+/),
);
