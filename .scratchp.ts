import { chromium } from '@playwright/test';
import { MAP_HTML } from './src/features/map/generated/mapHtml';
import { createMapTheme } from './src/features/map/mapTheme';
(async()=>{
const A={lat:41.91886,lon:8.73812};
const b=await chromium.launch({executablePath:'/usr/bin/chromium'});
for (const height of [844,358]){
 const p=await b.newPage({viewport:{width:390,height},deviceScaleFactor:2,hasTouch:true});
 await p.evaluate(`window.ev=[];window.ReactNativeWebView={postMessage:m=>ev.push(m)};window.nc=0;const g=HTMLCanvasElement.prototype.getContext;HTMLCanvasElement.prototype.getContext=function(...a){nc++;return g.apply(this,a)};0`);
 await p.setContent(MAP_HTML); await p.waitForFunction('ev.length');
 const s=await p.context().newCDPSession(p); await s.send('Performance.enable',{timeDomain:'threadTicks'});
 const m=async()=>Object.fromEntries((await s.send('Performance.getMetrics')).metrics.map(x=>[x.name,x.value*1000]));
 const run=async(name,cs)=>{const a=await m(); await p.evaluate('nc=0'); for(const c of cs){await p.evaluate(m=>window.postMessage(m,'*'),JSON.stringify(c)); await p.waitForTimeout(120);} const z=await m(); console.log(height,name,['TaskDuration','ScriptDuration','LayoutDuration'].map(k=>((z[k]-a[k])/cs.length).toFixed(1)),await p.evaluate('nc'))};
 await run('theme',[{type:'setTheme',theme:createMapTheme('light')}]);
 await run('first',[{type:'setCircle',circle:{...A,radiusKm:20}}]);
 await run('retheme',[{type:'setTheme',theme:createMapTheme('dark')}]);
 await run('slide',Array.from({length:20},(_,i)=>({type:'setCircle',circle:{...A,radiusKm:21+i}})));
}
await b.close()})();
